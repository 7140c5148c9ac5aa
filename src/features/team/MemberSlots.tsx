import UserRound from 'lucide-react-native/icons/user-round';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { useContentWidth } from '@/components/screenSize';
import { radii, spacing, useStyles, type Palette } from '@/theme';
import { MAX_TEAM_MEMBERS } from '@rules/teams';

const MAX_SLOT_SIZE = 56;

interface MemberSlotsProps {
  memberCount: number;
  renderMember: (index: number, size: number) => ReactNode;
}

/** A decorative row of five circles across a card: the members, then the vacancies. */
export function MemberSlots({ memberCount, renderMember }: MemberSlotsProps): ReactNode {
  const styles = useStyles(createStyles);
  const cardContentWidth = useContentWidth() - 2 * spacing.md;
  const size = Math.min(
    MAX_SLOT_SIZE,
    Math.floor(cardContentWidth / MAX_TEAM_MEMBERS) - spacing.xxs,
  );
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: MAX_TEAM_MEMBERS }, (_, index) =>
        index < memberCount ? (
          <Fragment key={index}>{renderMember(index, size)}</Fragment>
        ) : (
          <View key={index} style={[styles.vacancy, { height: size, width: size }]}>
            <Icon source={UserRound} color="accentDimmed" />
          </View>
        ),
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', justifyContent: 'space-between' },
    vacancy: {
      alignItems: 'center',
      borderColor: palette.accentDimmed,
      borderRadius: radii.pill,
      borderStyle: 'dashed',
      borderWidth: 1.5,
      justifyContent: 'center',
    },
  });
