import { useId, type ReactNode } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { badgeColors, badgeGradients } from '@/theme';

import { TallyStrokes } from './TallyMark';
import { litStrokeCountByTier, tierBadgeGeometry, type BadgeTier } from './tierBadgeGeometry';

interface TierBadgeProps {
  tier: BadgeTier;
  size: number;
}

/** Decorative: the caller shows the tier's name beside it. */
export function TierBadge({ tier, size }: TierBadgeProps): ReactNode {
  const gradientId = useId();
  const [startColor, endColor] = badgeGradients[tier];
  const { mark, outlinePath, rimPath, rimOpacity, rimWidth } = tierBadgeGeometry;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${tierBadgeGeometry.size} ${tierBadgeGeometry.size}`}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.8" y2="1">
          <Stop offset="0" stopColor={startColor} />
          <Stop offset="1" stopColor={endColor} />
        </LinearGradient>
      </Defs>
      <Path d={outlinePath} fill={`url(#${gradientId})`} />
      <Path
        d={rimPath}
        fill="none"
        stroke={badgeColors.rim}
        strokeOpacity={rimOpacity}
        strokeWidth={rimWidth}
        strokeLinejoin="round"
      />
      <G transform={`translate(${mark.x} ${mark.y}) scale(${mark.scale})`}>
        <TallyStrokes color={badgeColors.stroke} litCount={litStrokeCountByTier[tier]} />
      </G>
    </Svg>
  );
}
