import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PoseCameraProps } from '@/services/camera';

import { useCameraSettings } from './cameraSettings';
import { FigureCamera } from './figure/FigureCamera';
import { VideoCamera } from './video/VideoCamera';

/** The preview's `PoseCamera`. The control panel selects its source. */
export function PreviewCamera(props: PoseCameraProps): ReactNode {
  const source = useCameraSettings((settings) => settings.source);
  const videoFile = useCameraSettings((settings) => settings.videoFile);
  const reportStatus = useEffectEvent(props.onStatusChange);

  useEffect(() => {
    if (source === 'figure') reportStatus('ready');
    else if (source === 'video' && videoFile === null) reportStatus('noCamera');
    // VideoCamera reports its own status.
    else if (source !== 'video' && source !== 'webcam') reportStatus(source);
  }, [source, videoFile]);

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, props.facing === 'front' && styles.mirrored]}
    >
      {source === 'figure' && <FigureCamera {...props} />}
      {source === 'webcam' && <VideoCamera {...props} input="webcam" />}
      {source === 'video' && videoFile && <VideoCamera {...props} input={videoFile} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
