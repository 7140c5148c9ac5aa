import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { spacing, type ColorName } from '@/theme';

interface RowValueProps {
  value: string;
  color?: ColorName;
  /** True until the server has the session that the value comes from. */
  isPending: boolean;
}

/** The figure at the end of a session's or a points entry's row. */
export function RowValue({ value, color, isPending }: RowValueProps): ReactNode {
  return (
    <View style={styles.column}>
      <Text variant="button" color={color} isTabular maxFontSizeMultiplier={1.3}>
        {value}
      </Text>
      {isPending && (
        <View style={styles.status}>
          <Icon source={CloudOff} size={13} color="textSecondary" />
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            Waiting
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end' },
  status: { alignItems: 'center', flexDirection: 'row', gap: spacing.xxs },
});
