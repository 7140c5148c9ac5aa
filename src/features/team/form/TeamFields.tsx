import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/TextField';
import { spacing } from '@/theme';

import { MinimumField } from './MinimumField';
import type { TeamForm } from './useTeamForm';

interface TeamFieldsProps {
  form: TeamForm;
  minimumHint: string;
}

export function TeamFields({ form, minimumHint }: TeamFieldsProps): ReactNode {
  return (
    <View style={styles.fields}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingVertical: spacing.xs },
});
