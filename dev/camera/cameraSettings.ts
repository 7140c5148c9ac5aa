import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { PoseCameraStatus } from '@/services/camera';

import type { FigureAction } from './figure/figureScene';

/** A source of frames, or a status in which the camera delivers none. */
export type CameraSource = 'figure' | 'webcam' | 'video' | Exclude<PoseCameraStatus, 'ready'>;

export type RoomLight = 'bright' | 'dim';

interface CameraSettings {
  source: CameraSource;
  videoFile: File | null;
  figureAction: FigureAction;
  roomLight: RoomLight;
  /** Milliseconds that the figure's timestamps advance per real millisecond. */
  speedFactor: number;
}

export const useCameraSettings = create<CameraSettings>()(
  persist(
    (): CameraSettings => ({
      source: 'figure',
      videoFile: null,
      figureAction: 'exercise',
      roomLight: 'bright',
      speedFactor: 1,
    }),
    {
      name: 'preview:cameraSettings',
      // A File cannot be serialised.
      partialize: (settings) => ({ ...settings, videoFile: null }),
    },
  ),
);
