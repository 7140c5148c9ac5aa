import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, usePalette, type ColorName } from '@/theme';

import { Text } from './Text';

const ZERO_BAR_HEIGHT = 2;
const MIN_BAR_HEIGHT = 6;

export interface Bar {
  key: string;
  value: number;
  color: ColorName;
  /** Shown under the bar. A bar with a label also shows its value. */
  label?: string;
  /** Follows the value. Only one bar has room for it. */
  unit?: string;
  isEmphasized?: boolean;
}

interface BarChartProps {
  bars: readonly Bar[];
  /** Height of the bar with the largest value. */
  height: number;
  /** The scale reaches at least this value, so that a small largest value does not look full. */
  minScaleValue?: number;
  /** Replaces the chart for screen readers. */
  summary: string;
}

function formatValue({ value, unit }: Bar): string {
  return unit === undefined ? String(value) : `${value} ${unit}`;
}

function BarCaption({ bar, text }: { bar: Bar; text: string }): ReactNode {
  return (
    <Text
      variant={bar.isEmphasized ? 'captionStrong' : 'caption'}
      color={bar.isEmphasized ? 'text' : 'textSecondary'}
      allowFontScaling={false}
      isCentered
      style={styles.caption}
    >
      {text}
    </Text>
  );
}

export function BarChart({ bars, height, minScaleValue = 1, summary }: BarChartProps): ReactNode {
  const palette = usePalette();
  const scaleValue = Math.max(minScaleValue, ...bars.map((bar) => bar.value));
  return (
    <View accessible role="img" aria-label={summary} style={[styles.chart, { minHeight: height }]}>
      {bars.map((bar) => (
        <View key={bar.key} style={styles.column}>
          {bar.label !== undefined && <BarCaption bar={bar} text={formatValue(bar)} />}
          <View
            style={[
              styles.bar,
              bar.value === 0
                ? { backgroundColor: palette.outline, height: ZERO_BAR_HEIGHT }
                : {
                    backgroundColor: palette[bar.color],
                    height: Math.max(MIN_BAR_HEIGHT, (height * bar.value) / scaleValue),
                  },
            ]}
          />
          {bar.label !== undefined && <BarCaption bar={bar} text={bar.label} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-end', flexDirection: 'row' },
  column: { alignItems: 'center', flex: 1, gap: spacing.xxs },
  bar: { borderCurve: 'continuous', borderRadius: 8, width: '62%' },
  // Wider than a column, so that "Today" and "1140 min" stay on one line.
  caption: { width: 60 },
});
