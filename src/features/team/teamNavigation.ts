import { router } from 'expo-router';
import { useEffect } from 'react';

export function dismissToTeamTab(): void {
  router.dismissTo('/team');
}

/**
 * Closes the screen once `shouldDismiss` is true. An effect, so that the screen's
 * `UnsavedChangesGuard` has rendered with the same state and lets the navigation pass.
 */
export function useDismissToTeamTab(shouldDismiss: boolean): void {
  useEffect(() => {
    if (shouldDismiss) dismissToTeamTab();
  }, [shouldDismiss]);
}
