import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconSource } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import type { LedgerEntry } from '@/sync/merge/points';
import type { ColorName } from '@/theme';
import type { PointsReason } from '@rules/points';

import { RowValue } from './RowValue';

const appearanceByReason = {
  checkIn: { title: 'Check-in', icon: Check, color: 'accent' },
  goalDay: { title: 'Goal day', icon: Target, color: 'success' },
  streakBonus: { title: 'Streak bonus', icon: Flame, color: 'flame' },
} satisfies Record<PointsReason, { title: string; icon: IconSource; color: ColorName }>;

interface PointsRowProps {
  entry: LedgerEntry;
  subtitle: string;
}

export function PointsRow({ entry, subtitle }: PointsRowProps): ReactNode {
  const { title, icon, color } = appearanceByReason[entry.reason];
  const label = `${title}, +${entry.amount} points, ${subtitle}`;
  return (
    <View
      accessible
      role="group"
      aria-label={entry.isPending ? `${label}, waiting to send` : label}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon={icon} color={color} />}
        trailing={
          <RowValue value={`+${entry.amount}`} color="success" isPending={entry.isPending} />
        }
      />
    </View>
  );
}
