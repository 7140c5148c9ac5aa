import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { TeamPreview } from '@/api/types';
import { codeErrors } from '@/format/inputErrors';
import { useServices } from '@/services/ServicesContext';
import { parseCode } from '@rules/input';

import { useInvitePreview, useTeamCommand } from '../teamQueries';

interface JoinForm {
  code: string;
  /** Looks the team up as soon as `code` is complete. */
  changeCode: (code: string) => void;
  submitCode: () => Promise<void>;
  isPreviewLoading: boolean;
  preview: TeamPreview | undefined;
  joinTeam: () => Promise<void>;
  hasJoined: boolean;
  /** Why `code` is malformed. */
  inputError: string | null;
  /** Why the last preview or join request failed. */
  requestError: Error | null;
}

export function useJoinForm(): JoinForm {
  const { haptics } = useServices();
  const [code, setCode] = useState('');
  const [inputError, setInputError] = useState<string | null>(null);
  const previewRequest = useInvitePreview();
  const joinRequest = useTeamCommand();

  async function loadPreview(inviteCode: string): Promise<void> {
    // The keyboard would cover the result.
    Keyboard.dismiss();
    joinRequest.reset();
    await previewRequest.send(inviteCode);
  }

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    setInputError(null);
    previewRequest.reset();
    joinRequest.reset();
    if (parseCode(nextCode).isValid) void loadPreview(nextCode);
  }

  async function submitCode(): Promise<void> {
    const result = parseCode(code);
    if (result.isValid) await loadPreview(result.value);
    else setInputError(codeErrors[result.issue]);
  }

  async function joinTeam(): Promise<void> {
    if (await joinRequest.send({ type: 'join', inviteCode: code })) haptics.play('success');
  }

  return {
    code,
    changeCode,
    submitCode,
    isPreviewLoading: previewRequest.isPending,
    preview: previewRequest.data,
    joinTeam,
    hasJoined: joinRequest.data !== undefined,
    inputError,
    requestError: joinRequest.error ?? previewRequest.error,
  };
}
