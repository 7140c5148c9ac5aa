import type { ReactNode } from 'react';

import type { NewSession } from '@/api/types';
import { Card } from '@/components/Card';
import { StatRow } from '@/components/StatRow';
import { formatDuration, formatNumber } from '@/format/numbers';
import type { EarnedPoints } from '@rules/points';

interface SessionStatsProps {
  session: NewSession;
  /** What saving the session earns. */
  pointsEntries: readonly EarnedPoints[];
}

export function SessionStats({ session, pointsEntries }: SessionStatsProps): ReactNode {
  const { reps, effectiveSeconds, totalSeconds } = session;
  const points = pointsEntries.reduce((sum, { amount }) => sum + amount, 0);
  const stats = [
    reps === null
      ? { label: 'Time held', value: formatDuration(effectiveSeconds) }
      : { label: 'Reps', value: formatNumber(reps) },
    { label: 'Total time', value: formatDuration(totalSeconds) },
    ...(points > 0 ? [{ label: 'Points', value: `+${points}` }] : []),
  ];
  return (
    <Card>
      <StatRow stats={stats} />
    </Card>
  );
}
