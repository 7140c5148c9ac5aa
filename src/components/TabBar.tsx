import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, radii, spacing, tabBarColors } from '@/theme';

import { Fade } from './Fade';
import type { IconSource } from './Icon';
import { getTabBarOffset } from './tabBarLayout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** In a narrower tab, "Calendar" does not fit beside its icon, so the label goes under it. */
const MIN_INLINE_TAB_WIDTH = 104;

/** Hides scrolled content beside and under the capsule, and fades it out just above. */
const BACKDROP_OPACITIES = [1, 1, 1, 1, 0.96, 0.7, 0];

interface Tab {
  label: string;
  icon: IconSource;
}

interface TabBarProps {
  tabs: readonly Tab[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function TabBar({ tabs, selectedIndex, onSelect }: TabBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [tabWidth, setTabWidth] = useState(0);
  const isStacked = tabWidth > 0 && tabWidth < MIN_INLINE_TAB_WIDTH;
  const indicatorIndex = useDerivedValue(() =>
    withSpring(selectedIndex, { duration: 320, dampingRatio: 0.8 }),
  );
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: indicatorIndex.get() * tabWidth }],
  }));
  return (
    <View
      // Stays a native view, so that it takes the touches of the controls that it hides.
      collapsable={false}
      style={[styles.container, { paddingBottom: getTabBarOffset(insets.bottom) }]}
    >
      <Fade edge="bottom" opacities={BACKDROP_OPACITIES} style={styles.backdrop} />
      <View style={styles.capsule}>
        <View
          role="tablist"
          onLayout={(event) => setTabWidth(event.nativeEvent.layout.width / tabs.length)}
          style={styles.tabList}
        >
          <Animated.View style={[styles.indicator, { width: tabWidth }, indicatorStyle]} />
          {tabs.map(({ label, icon: TabIcon }, index) => {
            const isSelected = index === selectedIndex;
            const color = isSelected ? tabBarColors.activeText : tabBarColors.inactiveText;
            return (
              <Touchable
                key={label}
                role="tab"
                aria-label={label}
                aria-selected={isSelected}
                onPress={() => onSelect(index)}
                style={[styles.tab, !isStacked && styles.inlineTab]}
              >
                <TabIcon size={20} color={color} />
                <Text
                  variant={isStacked ? 'caption' : 'label'}
                  allowFontScaling={false}
                  style={{ color }}
                >
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    bottom: 0,
    paddingHorizontal: layout.tabBarMargin,
    position: 'absolute',
    width: '100%',
  },
  backdrop: { ...StyleSheet.absoluteFill, top: -spacing.lg },
  capsule: {
    backgroundColor: tabBarColors.capsule,
    borderColor: tabBarColors.capsuleBorder,
    borderRadius: radii.pill,
    borderWidth: 1,
    boxShadow: `0 8px 24px ${tabBarColors.shadow}`,
    height: layout.tabBarHeight,
    maxWidth: 420,
    padding: 7,
    width: '100%',
  },
  tabList: { flex: 1, flexDirection: 'row' },
  indicator: {
    backgroundColor: tabBarColors.indicator,
    borderColor: tabBarColors.indicatorBorder,
    borderRadius: radii.pill,
    borderWidth: 1,
    height: '100%',
    position: 'absolute',
  },
  tab: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  inlineTab: { flexDirection: 'row', gap: spacing.xs },
});
