import { useState } from 'react';

import type { Team } from '@/api/types';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useServices } from '@/services/ServicesContext';

import { useTransientFlag } from '../useTransientFlag';

interface InviteSharing {
  copyCode: () => Promise<void>;
  shareCode: () => Promise<void>;
  isCopied: boolean;
  error: string | null;
}

export function useInviteSharing(team: Pick<Team, 'name' | 'inviteCode'>): InviteSharing {
  const { haptics, sharing } = useServices();
  const [isCopied, markCopied] = useTransientFlag();
  const [error, setError] = useState<string | null>(null);

  useAnnouncement(isCopied ? 'Code copied' : null);

  async function copyCode(): Promise<void> {
    setError(null);
    try {
      await sharing.copyText(team.inviteCode);
      haptics.play('success');
      markCopied();
    } catch {
      setError("Couldn't copy the code. Try sharing it instead.");
    }
  }

  async function shareCode(): Promise<void> {
    setError(null);
    try {
      await sharing.shareText(`Join ${team.name} on Tallyfive with the code ${team.inviteCode}`);
    } catch {
      setError("Couldn't open sharing. Copy the code instead.");
    }
  }

  return { copyCode, shareCode, isCopied, error };
}
