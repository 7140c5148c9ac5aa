import { router } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { useProfile } from '@/sync/useProfile';
import { layout } from '@/theme';

function openSettings(): void {
  router.navigate('/settings');
}

export function SettingsButton(): ReactNode {
  const { data: profile } = useProfile();
  if (!profile)
    return <IconButton icon={User} accessibilityLabel="Settings" onPress={openSettings} />;
  return (
    <Touchable aria-label="Settings" onPress={openSettings}>
      <Avatar name={profile.displayName} color={profile.avatarColor} size={layout.minTouchSize} />
    </Touchable>
  );
}
