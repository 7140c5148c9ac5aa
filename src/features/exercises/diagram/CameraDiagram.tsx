import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { exerciseMovements } from '@/components/figure/exercisePoses';
import { FigureSupport } from '@/components/figure/FigureSupport';
import { MovingFigure } from '@/components/figure/MovingFigure';
import { Text } from '@/components/Text';
import { spacing, useFigureColors, usePalette, useStyles, type Palette } from '@/theme';

import type { ExerciseGuide } from '../exerciseGuides';
import { computeDiagramLayout, DIAGRAM_WIDTH, PHONE_CENTER_X } from './diagramLayout';
import { DiagramPhone } from './DiagramPhone';

function convertToPercentage(diagramLength: number): `${number}%` {
  return `${(100 * diagramLength) / DIAGRAM_WIDTH}%`;
}

/** Shows where the phone stands, and the moving figure inside the camera's frame. */
export function CameraDiagram({ guide }: { guide: ExerciseGuide }): ReactNode {
  const styles = useStyles(createStyles);
  const palette = usePalette();
  const figureColors = useFigureColors();
  // The guide stays mounted under the session screen, whose analysis needs the CPU.
  const isFocused = useIsFocused();
  const { exercise, name, distanceMinM, distanceMaxM } = guide;
  const { support } = exerciseMovements[exercise];
  const { top, height, frame, figureOffsetX } = computeDiagramLayout(exercise);
  const distanceSpan = {
    marginLeft: convertToPercentage(PHONE_CENTER_X),
    width: convertToPercentage(frame.x + frame.width / 2 - PHONE_CENTER_X),
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`${name}, ${distanceMinM} to ${distanceMaxM} metres from the phone`}
    >
      <View style={{ aspectRatio: DIAGRAM_WIDTH / height }}>
        <Svg width="100%" height="100%" viewBox={`0 ${top} ${DIAGRAM_WIDTH} ${height}`}>
          <DiagramPhone phoneHeight={guide.phoneHeight} frame={frame} />
          <Rect
            {...frame}
            fill="none"
            stroke={palette.accent}
            strokeWidth={1.5}
            strokeDasharray={[6, 5]}
            strokeLinecap="round"
          />
          <G transform={`translate(${figureOffsetX} 0)`}>
            {support && <FigureSupport support={support} color={figureColors.support} />}
            <MovingFigure exercise={exercise} isPaused={!isFocused} />
          </G>
        </Svg>
      </View>
      <View style={[styles.distance, distanceSpan]}>
        <View style={styles.tick} />
        <View style={styles.line} />
        <Text variant="calloutStrong" maxFontSizeMultiplier={1.4} style={styles.distanceLabel}>
          {distanceMinM}–{distanceMaxM} m
        </Text>
        <View style={styles.line} />
        <View style={styles.tick} />
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    distance: { alignItems: 'center', flexDirection: 'row', marginTop: spacing.xxs },
    distanceLabel: { marginHorizontal: spacing.sm },
    tick: { backgroundColor: palette.textSecondary, height: 12, width: 1 },
    line: { backgroundColor: palette.textSecondary, flex: 1, height: 1 },
  });
