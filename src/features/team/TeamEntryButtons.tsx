import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonVariant } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { spacing } from '@/theme';

/** Fits "Join with code" on one line. */
const MIN_BUTTON_WIDTH = 138;

/** The two ways into a team, side by side where they fit. */
export function TeamEntryButtons({ createVariant }: { createVariant: ButtonVariant }): ReactNode {
  return (
    <ButtonRow minButtonWidth={MIN_BUTTON_WIDTH}>
      <Button
        label="Create team"
        variant={createVariant}
        onPress={() => router.navigate('/create-team')}
        style={styles.button}
      />
      <Button
        label="Join with code"
        variant="secondary"
        onPress={() => router.navigate('/join-team')}
        style={styles.button}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.sm },
});
