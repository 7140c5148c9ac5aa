import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { usePalette } from '@/theme';

import { useExclusiveAction } from './useExclusiveAction';

/** Returns a scroll view's `refreshControl`, which spins until `onRefresh` settles. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const palette = usePalette();
  const { isRunning, runAction } = useExclusiveAction(() => onRefresh?.());
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRunning}
      onRefresh={runAction}
      tintColor={palette.textSecondary}
      colors={[palette.accent]}
      progressBackgroundColor={palette.inset}
    />
  );
}
