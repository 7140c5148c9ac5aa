import type { ReactNode } from 'react';
import { Circle, G, Path, Polygon, Rect } from 'react-native-svg';

import { useFigureColors, usePalette } from '@/theme';

import type { PhoneHeight } from '../guides/guideContent';
import { PHONE_CENTER_X, type DiagramLayout } from './diagramLayout';

const standHeights: Record<PhoneHeight, number> = { floor: 0, knee: 46, hip: 88 };

const PHONE_HEIGHT = 40;
/** Height of the lens above the phone's lower edge. */
const LENS_HEIGHT = 34;

interface DiagramPhoneProps {
  phoneHeight: PhoneHeight;
  frame: DiagramLayout['frame'];
}

/** The phone on its stand, and its field of view up to `frame`. */
export function DiagramPhone({ phoneHeight, frame }: DiagramPhoneProps): ReactNode {
  const palette = usePalette();
  const { support } = useFigureColors();
  const standHeight = standHeights[phoneHeight];
  const lens = [PHONE_CENTER_X, -standHeight - LENS_HEIGHT];
  const fieldOfView = [...lens, frame.x + 7, frame.y + 3, frame.x + 7, frame.y + frame.height - 3];

  return (
    <>
      <G fill={palette.accent} opacity={0.1}>
        <Polygon points={fieldOfView} />
        <Rect {...frame} />
      </G>
      <G transform={`translate(${PHONE_CENTER_X} ${-standHeight})`}>
        <Path
          d={`M-19 2 H19 M-11 2 L-16 ${standHeight + 2} M11 2 L16 ${standHeight + 2}`}
          stroke={support}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Rect
          x={-11}
          y={-PHONE_HEIGHT}
          width={22}
          height={PHONE_HEIGHT}
          rx={5}
          fill={palette.text}
        />
        <Rect
          x={-9}
          y={2 - PHONE_HEIGHT}
          width={18}
          height={PHONE_HEIGHT - 4}
          rx={3}
          fill={palette.heroTrack}
        />
        <Circle cy={-LENS_HEIGHT} r={1.8} fill={palette.text} />
      </G>
    </>
  );
}
