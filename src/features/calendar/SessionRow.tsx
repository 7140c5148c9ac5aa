import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExerciseFigure } from '@/components/figure/ExerciseFigure';
import { ListRow } from '@/components/ListRow';
import { exerciseGuides } from '@/features/exercises/exerciseGuides';
import { RowValue } from '@/features/progress/RowValue';
import { formatTimeOfDay } from '@/format/dates';
import { formatCount, formatDuration, formatSpokenDuration } from '@/format/numbers';
import type { LocalSession } from '@/sync/localSession';
import { useTimeZone } from '@/sync/SyncContext';
import { radii, useStyles, type Palette } from '@/theme';

export function SessionRow({ session }: { session: LocalSession }): ReactNode {
  const styles = useStyles(createStyles);
  const timeZone = useTimeZone();
  const { effectiveSeconds, exercise, reps, startedAt, syncState } = session;
  const { name } = exerciseGuides[exercise];
  const startTime = formatTimeOfDay(Date.parse(startedAt), timeZone);
  const result = reps === null ? 'held' : formatCount(reps, 'rep');
  const isPending = syncState === 'pending';
  const label = `${name} at ${startTime}, ${result}, ${formatSpokenDuration(effectiveSeconds)}`;
  return (
    <View accessible role="group" aria-label={isPending ? `${label}, waiting to send` : label}>
      <ListRow
        title={name}
        subtitle={`${startTime} · ${result}`}
        leading={
          <View style={styles.figureTile}>
            <ExerciseFigure exercise={exercise} size={40} />
          </View>
        }
        trailing={<RowValue value={formatDuration(effectiveSeconds)} isPending={isPending} />}
      />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    figureTile: {
      backgroundColor: palette.hero,
      borderCurve: 'continuous',
      borderRadius: radii.sm,
      padding: 5,
    },
  });
