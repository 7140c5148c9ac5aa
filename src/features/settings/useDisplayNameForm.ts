import { useState } from 'react';

import { parseDisplayName } from '@rules/input';

import { getErrorMessage } from '@/api/errorMessages';
import type { TextFieldProps } from '@/components/TextField';
import { useExclusiveAction } from '@/components/useExclusiveAction';
import { displayNameErrors } from '@/format/inputErrors';
import { useSync } from '@/sync/SyncContext';

interface DisplayNameForm {
  fieldProps: TextFieldProps & { value: string };
  isSaving: boolean;
  saveName: () => void;
}

export function useDisplayNameForm(initialName: string): DisplayNameForm {
  const { updateProfile } = useSync();
  const [nameText, setNameText] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const { isRunning: isSaving, runAction: saveName } = useExclusiveAction(async () => {
    const name = parseDisplayName(nameText);
    setErrorMessage(name.isValid ? null : displayNameErrors[name.issue]);
    if (!name.isValid) return;
    try {
      await updateProfile({ displayName: name.value });
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  });

  function changeName(text: string): void {
    setNameText(text);
    setErrorMessage(null);
  }

  return {
    fieldProps: {
      label: 'Display name',
      placeholder: 'First name or nickname',
      value: nameText,
      error: errorMessage,
      onChangeText: changeName,
      onSubmitEditing: saveName,
      autoCapitalize: 'words',
      autoComplete: 'given-name',
      autoCorrect: false,
      enterKeyHint: 'done',
    },
    isSaving,
    saveName,
  };
}
