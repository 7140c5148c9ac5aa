import { useState } from 'react';

import type { NewTeam } from '@/api/types';
import { dailyMinMinutesErrors, teamNameErrors } from '@/format/inputErrors';
import { parseDailyMinMinutes, parseTeamName } from '@rules/input';

export interface FormField {
  value: string;
  error: string | null;
  onChangeText: (text: string) => void;
}

export interface TeamForm {
  nameField: FormField;
  minimumField: FormField;
  hasChanges: boolean;
  /** Returns the parsed values, or null after making the fields show their errors. */
  validateFields: () => NewTeam | null;
}

export function useTeamForm(savedValues: NewTeam): TeamForm {
  // An unedited field follows `savedValues`, which a refetch may change.
  const [editedName, setEditedName] = useState<string | null>(null);
  const [editedMinimum, setEditedMinimum] = useState<string | null>(null);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const nameText = editedName ?? savedValues.name;
  const minimumText = editedMinimum ?? String(savedValues.dailyMinMinutes);
  const name = parseTeamName(nameText);
  const minimum = parseDailyMinMinutes(minimumText);
  const isMinimumSaved = minimum.isValid && minimum.value === savedValues.dailyMinMinutes;

  function validateFields(): NewTeam | null {
    const isValid = name.isValid && minimum.isValid;
    setAreErrorsVisible(!isValid);
    return isValid ? { name: name.value, dailyMinMinutes: minimum.value } : null;
  }

  return {
    nameField: {
      value: nameText,
      error: areErrorsVisible && !name.isValid ? teamNameErrors[name.issue] : null,
      onChangeText: setEditedName,
    },
    minimumField: {
      value: minimumText,
      error: areErrorsVisible && !minimum.isValid ? dailyMinMinutesErrors[minimum.issue] : null,
      onChangeText: setEditedMinimum,
    },
    hasChanges: nameText.trim() !== savedValues.name || !isMinimumSaved,
    validateFields,
  };
}
