import { render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { ReducedMotionConfig, ReduceMotion, useReducedMotion } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import { ProgressRing } from '@/components/ProgressRing';
import { Sheet } from '@/components/Sheet';
import { Skeleton } from '@/components/Skeleton';
import { Pop } from '@/features/session/Pop';

import { TestSafeAreaProvider } from '../createTestDevice';

// Reanimated's animations follow `ReducedMotionConfig`. This hook reads only the system's setting.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

/** Every animation is still in progress at this time. */
const ELAPSED_MS = 100;

beforeAll(() => {
  jest.useFakeTimers();
  // `ReducedMotionConfig` warns on each mount.
  jest.spyOn(console, 'warn').mockImplementation();
});

describe.each([
  { setting: 'on', mode: ReduceMotion.Always, isStill: true },
  { setting: 'off', mode: ReduceMotion.Never, isStill: false },
])('with Reduce Motion $setting', ({ mode, isStill }) => {
  const expectedBehavior = isStill ? 'is still' : 'moves';

  function renderAnimation(element) {
    useReducedMotion.mockReturnValue(isStill);
    render(
      <TestSafeAreaProvider>
        <ReducedMotionConfig mode={mode} />
        {element}
      </TestSafeAreaProvider>,
    );
    jest.advanceTimersByTime(ELAPSED_MS);
  }

  test(`the ring ${expectedBehavior}`, () => {
    renderAnimation(<ProgressRing progress={1} size={100} strokeWidth={10} />);

    const [, arc] = screen.UNSAFE_getAllByType(Circle);
    expect(arc.props.jestAnimatedProps.value.strokeDashoffset === 0).toBe(isStill);
  });

  test(`a rep count or countdown digit ${expectedBehavior}`, () => {
    renderAnimation(<Pop trigger={1} peakScale={2} />);

    const { transform } = screen.root.props.jestAnimatedStyle.value;
    expect(transform[0].scale === 1).toBe(isStill);
  });

  test(`the skeleton ${expectedBehavior}`, () => {
    renderAnimation(<Skeleton cardHeights={[100]} />);

    expect(screen.root.props.jestAnimatedStyle.value.opacity === 1).toBe(isStill);
  });

  test(`a sheet's backdrop ${expectedBehavior}`, () => {
    renderAnimation(<Sheet title="Leave?" />);

    expect(screen.UNSAFE_getByType(Modal).props.animationType === 'none').toBe(isStill);
  });
});
