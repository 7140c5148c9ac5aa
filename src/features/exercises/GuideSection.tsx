import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon, type IconSource } from '@/components/Icon';
import { useFontScale } from '@/components/screenSize';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { spacing, textStyles, type ColorName } from '@/theme';

interface GuideSectionProps {
  title: string;
  items: string[];
  icon: IconSource;
  iconColor: ColorName;
}

export function GuideSection({ title, items, icon, iconColor }: GuideSectionProps): ReactNode {
  const lineHeight = textStyles.callout.lineHeight * useFontScale();
  return (
    <>
      <SectionHeader title={title} />
      <Card>
        {items.map((item) => (
          <View key={item} style={styles.item}>
            <View style={[styles.marker, { height: lineHeight }]}>
              <Icon source={icon} color={iconColor} />
            </View>
            <Text variant="callout" style={styles.text}>
              {item}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.sm },
  marker: { justifyContent: 'center' },
  text: { flex: 1 },
});
