import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function SectionHeader({ title, leading, trailing }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.row}>
      {leading}
      <Text role="heading" variant="section" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: spacing.xxs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
