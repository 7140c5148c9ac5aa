import type { ReactNode } from 'react';
import Svg, { Line } from 'react-native-svg';

import { usePalette } from '@/theme';

import { tallyMarkGeometry } from './tallyMarkGeometry';
import { tierBadgeGeometry } from './tierBadgeGeometry';

interface TallyStrokesProps {
  color: string;
  litCount: number;
}

/** The five strokes, for use inside an `Svg`. */
export function TallyStrokes({ color, litCount }: TallyStrokesProps): ReactNode {
  return tallyMarkGeometry.strokes.map((stroke, index) => (
    <Line
      key={index}
      {...stroke}
      stroke={color}
      strokeWidth={tallyMarkGeometry.strokeWidth}
      strokeLinecap="round"
      opacity={index < litCount ? 1 : tierBadgeGeometry.unlitStrokeOpacity}
    />
  ));
}

interface TallyMarkProps {
  width: number;
  litCount?: number;
}

export function TallyMark({ width, litCount = 5 }: TallyMarkProps): ReactNode {
  const palette = usePalette();
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * tallyMarkGeometry.height) / tallyMarkGeometry.width}
      viewBox={`0 0 ${tallyMarkGeometry.width} ${tallyMarkGeometry.height}`}
    >
      <TallyStrokes color={palette.accent} litCount={litCount} />
    </Svg>
  );
}
