import { Platform } from 'react-native';
import type { Orientation } from 'react-native-vision-camera';

import type { CameraFacing } from '../../camera';

type Rotation = '0deg' | '90deg' | '180deg' | '270deg';

/**
 * Returns whether the two landscape values of `Frame.orientation` are exchanged for this camera.
 *
 * Android derives the value from the rotation that the buffer needs (Frame.java), for either
 * camera. iOS reports the device orientation in which the buffer is upright (CameraSession.swift).
 * A front camera looks the other way, so the same turn of the device turns its unmirrored image in
 * the opposite direction.
 */
export function hasReversedLandscape(facing: CameraFacing): boolean {
  return Platform.OS === 'ios' && facing === 'front';
}

/** Returns the clockwise rotation that makes an unmirrored frame upright on a portrait screen. */
export function getUprightRotation(
  orientation: Orientation,
  isLandscapeReversed: boolean,
): Rotation {
  'worklet';
  switch (orientation) {
    case 'portrait':
      return '0deg';
    case 'portrait-upside-down':
      return '180deg';
    case 'landscape-right':
      return isLandscapeReversed ? '270deg' : '90deg';
    case 'landscape-left':
      return isLandscapeReversed ? '90deg' : '270deg';
  }
}
