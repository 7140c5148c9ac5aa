import type { ReactNode } from 'react';

import { TextField } from '@/components/TextField';

import { MinimumField } from './MinimumField';
import type { TeamForm } from './useTeamForm';

interface TeamFieldsProps {
  form: TeamForm;
  minimumHint: string;
}

export function TeamFields({ form, minimumHint }: TeamFieldsProps): ReactNode {
  return (
    <>
      <TextField
        label="Team name"
        placeholder="Early Birds, Lunch Club…"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        {...form.nameField}
      />
      <MinimumField hint={minimumHint} {...form.minimumField} />
    </>
  );
}
