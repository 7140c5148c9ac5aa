import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';

import type { PoseCameraProps } from '@/services/camera';

import { analyzeVideo } from './analyzeVideo';
import type { VideoInput } from './playVideoInput';

interface VideoCameraProps extends PoseCameraProps {
  input: VideoInput;
}

/** Shows the webcam or a looping video file, and reports what the real models find in it. */
export function VideoCamera({ input, isActive, ...props }: VideoCameraProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const onFrame = useEffectEvent(props.onFrame);
  const onStatusChange = useEffectEvent(props.onStatusChange);
  const getFramesPerSecond = useEffectEvent(() => props.framesPerSecond);

  useEffect(() => {
    if (!isActive || videoRef.current === null) return;
    const controller = new AbortController();
    const { signal } = controller;
    void analyzeVideo(videoRef.current, {
      input,
      signal,
      getFramesPerSecond,
      onFrame,
      onStatusChange,
    });
    return () => controller.abort();
  }, [input, isActive]);

  return <video ref={videoRef} loop muted playsInline style={{ width: '100%', height: '100%' }} />;
}
