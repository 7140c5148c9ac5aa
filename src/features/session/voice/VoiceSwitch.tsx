import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { usePreferences } from '@/features/settings/preferences';

export function VoiceSwitch(): ReactNode {
  const { isVoiceEnabled, updatePreferences } = usePreferences();
  return (
    <IconButton
      icon={isVoiceEnabled ? Volume2 : VolumeX}
      color={isVoiceEnabled ? 'text' : 'textMuted'}
      accessibilityLabel={isVoiceEnabled ? 'Mute voice' : 'Unmute voice'}
      onPress={() => updatePreferences({ isVoiceEnabled: !isVoiceEnabled })}
    />
  );
}
