import { use, type ReactNode } from 'react';

import type { TimePickerProps } from '@/services/services';
import { layout, radii, spacing, textStyles, ThemeContext, usePalette } from '@/theme';

export function BrowserTimePicker({
  time,
  accessibilityLabel,
  onChange,
}: TimePickerProps): ReactNode {
  const palette = usePalette();
  return (
    <input
      type="time"
      aria-label={accessibilityLabel}
      value={time}
      onChange={(event) => event.target.value && onChange(event.target.value)}
      style={{
        background: palette.selected,
        border: 0,
        borderRadius: radii.sm,
        color: palette.text,
        colorScheme: use(ThemeContext),
        fontFamily: textStyles.bodyStrong.fontFamily,
        fontSize: textStyles.bodyStrong.fontSize,
        height: layout.minTouchSize,
        padding: `0 ${spacing.sm}px`,
      }}
    />
  );
}
