import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useStyles, type ColorName, type Palette } from '@/theme';

import { Icon, type IconSource } from './Icon';

interface IconTileProps {
  icon: IconSource;
  color?: ColorName;
}

/** An icon on a rounded square, for the leading edge of a `ListRow`. */
export function IconTile({ icon, color = 'accent' }: IconTileProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.tile}>
      <Icon source={icon} color={color} />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      backgroundColor: palette.inset,
      borderCurve: 'continuous',
      borderRadius: radii.sm,
      height: 38,
      justifyContent: 'center',
      width: 38,
    },
  });
