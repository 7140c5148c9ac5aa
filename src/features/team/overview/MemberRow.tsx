import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Crown from 'lucide-react-native/icons/crown';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TeamMember } from '@/api/types';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Pill, type PillProps } from '@/components/Pill';
import { useHasLargeText, useIsNarrowScreen } from '@/components/screenSize';
import { Text } from '@/components/Text';
import { formatCount, formatNumber } from '@/format/numbers';
import { radii, spacing, useStyles, type Palette } from '@/theme';
import { toWholeMinutes, type DayStatus } from '@rules/days';

import { MemberAvatar } from '../MemberAvatar';

const pillsByStatus: Record<DayStatus, PillProps> = {
  goalMet: { label: 'Goal met', tone: 'success', icon: Check },
  trained: { label: 'Trained', tone: 'accent', icon: Activity },
  notYet: { label: 'Not yet', tone: 'neutral', icon: Clock },
};

interface MemberRowProps {
  member: TeamMember;
  isViewer: boolean;
  /** Qualifies the figures, for example with the member's differing date. */
  note: string | null;
}

export function MemberRow({ member, isViewer, note }: MemberRowProps): ReactNode {
  const styles = useStyles(createStyles);
  const isStatusInline = !useIsNarrowScreen();
  const hasLargeText = useHasLargeText();
  const title = isViewer ? 'You' : member.displayName;
  const minutes = toWholeMinutes(member.todayEffectiveSeconds);
  const pill = pillsByStatus[member.status];
  const labelParts = [
    title,
    member.isOwner && 'Owner',
    pill.label,
    formatCount(minutes, 'minute'),
    `${member.currentStreak}-day streak`,
    note,
  ];

  return (
    <ListRow
      title={title}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/progress/${member.userId}`)}
      leading={
        <View>
          <MemberAvatar member={member} size={50} />
          {member.isOwner && (
            <View style={styles.ownerBadge}>
              <Icon source={Crown} size={11} strokeWidth={2.5} />
            </View>
          )}
        </View>
      }
      subtitle={
        <View style={styles.details}>
          <View style={styles.figures}>
            <Text variant="caption" color="textSecondary" isTabular>
              {formatNumber(minutes)} min ·
            </Text>
            <Icon
              source={Flame}
              size={13}
              color={member.currentStreak > 0 ? 'flame' : 'textMuted'}
            />
            <Text variant="caption" color="textSecondary" isTabular>
              {formatNumber(member.currentStreak)}
            </Text>
          </View>
          {note !== null && (
            <Text variant="caption" color="textMuted">
              {note}
            </Text>
          )}
          {!isStatusInline && <Pill {...pill} />}
          {/* With large text the row has no avatar to carry the crown. */}
          {member.isOwner && hasLargeText && <Pill label="Owner" tone="accent" icon={Crown} />}
        </View>
      }
      trailing={isStatusInline && <Pill {...pill} />}
    />
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    details: { alignItems: 'flex-start', gap: spacing.xxs },
    figures: { alignItems: 'center', columnGap: 3, flexDirection: 'row', flexWrap: 'wrap' },
    ownerBadge: {
      backgroundColor: palette.track,
      borderColor: palette.card,
      borderRadius: radii.pill,
      borderWidth: 2,
      bottom: -3,
      padding: 3,
      position: 'absolute',
      right: -3,
    },
  });
