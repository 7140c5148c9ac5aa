import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { useEffect, type ReactNode } from 'react';
import { useDerivedValue, useSharedValue, withDelay, withSpring } from 'react-native-reanimated';

import { useServices } from '@/services/ServicesContext';

import { posterLayout } from './drawing/posterLayout';
import type { PosterPictures } from './drawing/posterPictures';

/** Lets the screen's own transition finish first. */
const ARRIVAL_DELAY_MS = 300;
const ARRIVAL_SPRING = { duration: 700, dampingRatio: 0.55 };
const START_ROTATION_RADIANS = -0.6;

interface PosterCanvasProps {
  pictures: PosterPictures;
  /** Points on the screen for each pixel of the poster. */
  scale: number;
}

export function PosterCanvas({ pictures, scale }: PosterCanvasProps): ReactNode {
  const { haptics } = useServices();
  const arrival = useSharedValue(0);
  const emblemTransform = useDerivedValue(() => [
    { scale: arrival.get() },
    { rotate: (1 - arrival.get()) * START_ROTATION_RADIANS },
  ]);

  useEffect(() => {
    arrival.set(withDelay(ARRIVAL_DELAY_MS, withSpring(1, ARRIVAL_SPRING)));
  }, [arrival]);
  useEffect(() => {
    const timer = setTimeout(() => haptics.play('success'), ARRIVAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [haptics]);

  return (
    <Canvas style={{ height: posterLayout.height * scale, width: posterLayout.width * scale }}>
      <Group transform={[{ scale }]}>
        <Picture picture={pictures.card} />
        <Group origin={posterLayout.emblemCenter} transform={emblemTransform}>
          <Picture picture={pictures.emblem} />
        </Group>
      </Group>
    </Canvas>
  );
}
