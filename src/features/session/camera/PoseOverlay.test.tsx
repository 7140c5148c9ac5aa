import { createTestDevice } from '@test/createTestDevice';
import { createActivityFrame } from '@test/session/activityFrames';
import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { getSkeletonBones } from '@/pose/skeleton';

import { createSessionStore } from '../sessionStore';
import { PoseOverlay } from './PoseOverlay';
import { createSkeletonPaths } from './skeletonPaths';

test("draws the latest frame's skeleton through animated props", () => {
  const store = createSessionStore('squat', createTestDevice().services.clock);
  store.dispatch({ type: 'frame', frame: createActivityFrame('squat', 'exercise', 0) });
  render(<PoseOverlay store={store} isMirrored={false} boneColor="accent" outlineColor={null} />);
  const frame = createActivityFrame('squat', 'exercise', 800);

  store.dispatch({ type: 'frame', frame });
  jest.advanceTimersByTime(50);

  const [bonesPath] = screen.UNSAFE_getAllByType(Path);
  expect(bonesPath).toHaveAnimatedProps({
    d: createSkeletonPaths(getSkeletonBones(frame, 'squat')).bones,
  });
});
