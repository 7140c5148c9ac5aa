import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TeamPreview } from '@/api/types';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { radii, spacing, useStyles, type Palette } from '@/theme';

import { MemberSlots } from '../MemberSlots';
import { formatMemberCount } from '../teamText';

export function TeamPreviewCard({ preview }: { preview: TeamPreview }): ReactNode {
  const styles = useStyles(createStyles);
  const memberCountText = formatMemberCount(preview.memberCount);
  useAnnouncement(`Found ${preview.name}, ${memberCountText}`);
  return (
    <Card variant="hero" style={styles.card}>
      <View>
        <Text role="heading" variant="screenTitle" isCentered>
          {preview.name}
        </Text>
        <Text variant="callout" color="textSecondary" isCentered>
          {memberCountText}
        </Text>
      </View>
      <MemberSlots
        memberCount={preview.memberCount}
        renderMember={(_, size) => (
          <View style={[styles.member, { height: size, width: size }]}>
            <Icon source={UserRound} size={24} color="onAccent" />
          </View>
        )}
      />
    </Card>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: { gap: spacing.md, paddingVertical: spacing.xl },
    member: {
      alignItems: 'center',
      backgroundColor: palette.accentFill,
      borderRadius: radii.pill,
      justifyContent: 'center',
    },
  });
