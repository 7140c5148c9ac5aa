import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonVariant } from '@/components/Button';
import { spacing } from '@/theme';

/** The two ways into a team, side by side where they fit. */
export function TeamEntryButtons({ createVariant }: { createVariant: ButtonVariant }): ReactNode {
  return (
    <View style={styles.row}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  button: { flexGrow: 1 },
});
