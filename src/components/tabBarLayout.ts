import { layout } from '@/theme';

/** Returns the distance from the bottom of the screen to the bottom of the tab bar. */
export function getTabBarOffset(bottomInset: number): number {
  return Math.max(bottomInset, layout.tabBarMinBottom);
}

/** Returns the bottom padding with which content scrolls clear of the tab bar. */
export function getTabBarClearance(bottomInset: number): number {
  return getTabBarOffset(bottomInset) + layout.tabBarHeight + layout.gutter;
}
