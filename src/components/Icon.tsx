import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette, type ColorName } from '@/theme';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** Decorative: the enclosing control or the adjacent text carries the meaning. */
export function Icon({
  source: Source,
  size = 20,
  color = 'text',
  strokeWidth = 2.2,
}: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Source size={size} color={palette[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
