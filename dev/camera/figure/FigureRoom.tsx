import type { ReactNode } from 'react';
import Svg, { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';

import { FigureBody } from '@/components/figure/FigureBody';
import { FigureSupport } from '@/components/figure/FigureSupport';
import type { Support } from '@/components/figure/movements/movement';
import type { FigureColors } from '@/theme';

import type { FigureScene } from './figureScene';

const NEAR_COLOR = '#1B1C21';
const FAR_COLOR = '#303238';

const silhouetteColors: FigureColors = {
  skin: NEAR_COLOR,
  hair: NEAR_COLOR,
  shirt: NEAR_COLOR,
  leggings: NEAR_COLOR,
  shoe: NEAR_COLOR,
  farSkin: FAR_COLOR,
  farLeggings: FAR_COLOR,
  farShoe: FAR_COLOR,
  support: '#8B8F99',
};

/** The back wall meets the floor this far above the figure's feet. */
const ROOM_DEPTH_PIXELS = 70;
const SKIRTING_HEIGHT_PIXELS = 22;

interface FigureRoomProps {
  scene: FigureScene;
  support?: Support;
  isDim: boolean;
}

/** The generated camera picture: a silhouette in an empty room. */
export function FigureRoom({
  scene: { pose, placement },
  support,
  isDim,
}: FigureRoomProps): ReactNode {
  const { widthPixels, heightPixels, originXPixels, floorYPixels, pixelsPerCm } = placement;
  const wallHeight = floorYPixels - ROOM_DEPTH_PIXELS;
  const scaleX = placement.facing === 'left' ? -pixelsPerCm : pixelsPerCm;
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${widthPixels} ${heightPixels}`}>
      <Defs>
        <LinearGradient id="roomWall" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#53565E" />
          <Stop offset="1" stopColor="#70747E" />
        </LinearGradient>
      </Defs>
      {/* A nested Svg clips its content to the frame. */}
      <Svg width={widthPixels} height={heightPixels} opacity={isDim ? 0.3 : 1}>
        <Rect width={widthPixels} height={heightPixels} fill="#5A4E43" />
        <Rect width={widthPixels} height={wallHeight} fill="url(#roomWall)" />
        <Rect
          y={wallHeight - SKIRTING_HEIGHT_PIXELS}
          width={widthPixels}
          height={SKIRTING_HEIGHT_PIXELS}
          fill="#7F838C"
        />
        <G
          transform={`translate(${originXPixels} ${floorYPixels}) scale(${scaleX} ${pixelsPerCm})`}
        >
          {support && <FigureSupport support={support} color={silhouetteColors.support} />}
          {pose && <FigureBody pose={pose} colors={silhouetteColors} />}
        </G>
      </Svg>
    </Svg>
  );
}
