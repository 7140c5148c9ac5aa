import { render, renderHook, screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';

import { TestSafeAreaProvider } from '@test/createTestDevice';

import { ListRow } from './ListRow';
import { useFontScale, useIsNarrowScreen } from './screenSize';
import { StatusMessage } from './StatusMessage';

function setFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

const decoration = <View testID="decoration" />;

describe.each([
  { name: 'ListRow', element: <ListRow title="Voice" leading={decoration} /> },
  {
    name: 'StatusMessage',
    element: <StatusMessage title="No points yet" message="Start now." drawing={decoration} />,
  },
])('$name', ({ element }) => {
  test('shows its decoration up to a font scale of 1.3', () => {
    setFontScale(1.3);
    render(element);
    expect(screen.getByTestId('decoration')).toBeOnTheScreen();
  });

  test('omits its decoration at a font scale of 2', () => {
    setFontScale(2);
    render(element);
    expect(screen.queryByTestId('decoration')).toBeNull();
  });
});

test('limits the font scale to the one at which text stops growing', () => {
  setFontScale(3.5);
  expect(renderHook(useFontScale).result.current).toBe(2);
});

test.each([
  [1, false],
  [2, true],
])('at a font scale of %d, a regular screen is narrow: %s', (fontScale, expected) => {
  setFontScale(fontScale);
  const { result } = renderHook(useIsNarrowScreen, { wrapper: TestSafeAreaProvider });
  expect(result.current).toBe(expected);
});
