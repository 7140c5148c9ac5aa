import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing, useStyles, type Palette } from '@/theme';

import { Fade } from './Fade';
import { getTabBarClearance } from './tabBarLayout';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  hasTabBar?: boolean;
  /** False when `children` is a virtualised list, which then applies its own padding and inset. */
  isScrollable?: boolean;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** The frame of a screen: background, safe-area insets, gutters, scrolling and the keyboard. */
export function Screen({
  header,
  children,
  footer,
  hasTabBar = false,
  isScrollable = true,
  onRefresh,
}: ScreenProps): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const bottomPadding = hasTabBar ? getTabBarClearance(insets.bottom) : insets.bottom + spacing.sm;
  return (
    <KeyboardAvoidingView
      // Android draws edge to edge, so it does not resize the window for the keyboard either.
      behavior="padding"
      // The keyboard covers the bottom inset, which `bottomPadding` already includes.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <View style={[styles.column, { paddingTop: insets.top }]}>
        {header}
        <View style={styles.body}>
          {isScrollable ? (
            <ScrollView
              // Lets a hardware keyboard scroll content that has no control of its own.
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              showsVerticalScrollIndicator={false}
              contentContainerStyle={[
                styles.content,
                { paddingBottom: footer ? spacing.md : bottomPadding },
              ]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <Fade edge="top" style={styles.headerFade} />
          {isScrollable && footer && <Fade edge="bottom" style={styles.footerFade} />}
        </View>
        {footer && <View style={[styles.footer, { paddingBottom: bottomPadding }]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    screen: { backgroundColor: palette.screen, flex: 1 },
    column: { alignSelf: 'center', flex: 1, maxWidth: layout.maxContentWidth, width: '100%' },
    body: { flex: 1 },
    content: {
      flexGrow: 1,
      gap: layout.cardGap,
      paddingHorizontal: layout.gutter,
      paddingTop: layout.cardGap,
    },
    headerFade: { height: layout.cardGap, position: 'absolute', top: 0, width: '100%' },
    footerFade: { bottom: 0, height: spacing.xl, position: 'absolute', width: '100%' },
    footer: { gap: spacing.xs, paddingHorizontal: layout.gutter, paddingTop: spacing.xs },
  });
