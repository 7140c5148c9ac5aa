import { useEffect, useState } from 'react';

import type { Team } from '@/api/types';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useServices } from '@/services/ServicesContext';

/** Long enough to read one word. */
const COPIED_FEEDBACK_MS = 2_500;

interface InviteSharing {
  copyCode: () => Promise<void>;
  shareCode: () => Promise<void>;
  isCopied: boolean;
  error: string | null;
}

export function useInviteSharing(team: Pick<Team, 'name' | 'inviteCode'>): InviteSharing {
  const { haptics, sharing } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  const [error, setError] = useState<string | null>(null);

  useAnnouncement(isCopied ? 'Code copied' : null);
  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setIsCopied(false), COPIED_FEEDBACK_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  async function copyCode(): Promise<void> {
    setError(null);
    try {
      await sharing.copyText(team.inviteCode);
      haptics.play('success');
      setIsCopied(true);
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
