import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, KeyboardAvoidingView, Modal, ScrollView } from 'react-native';

import { INSETS, TestSafeAreaProvider } from '@test/createTestDevice';

import { layout } from '@/theme';

import { Button } from './Button';
import { CodeField } from './CodeField';
import { Screen } from './Screen';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

const options = { wrapper: TestSafeAreaProvider };

describe('Button', () => {
  test('ignores a second press while its action is pending', () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    render(<Button label="Save" onPress={onPress} />);
    fireEvent.press(screen.getByRole('button'));
    fireEvent.press(screen.getByRole('button'));
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('accepts a press again once its action has settled', async () => {
    const onPress = jest.fn(async () => {});
    render(<Button label="Save" onPress={onPress} />);
    await act(async () => fireEvent.press(screen.getByRole('button')));
    await act(async () => fireEvent.press(screen.getByRole('button')));
    expect(onPress).toHaveBeenCalledTimes(2);
  });
});

test.each([
  ['048 213', '048213'],
  ['048-213', '048213'],
  ['٠٤٨٢١٣', '048213'],
  ['０４８２１３', '048213'],
  ['Join "Top 5" on Tallyfive with the code 048 213.', '048213'],
  ['0482137', '048213'],
  ['04a', '04'],
])('CodeField reads %s as %s', (text, expectedCode) => {
  const onChange = jest.fn();
  render(<CodeField label="Code" value="" onChange={onChange} />);
  fireEvent.changeText(screen.getByLabelText('Code'), text);
  expect(onChange).toHaveBeenCalledWith(expectedCode);
});

test('CodeField keeps its caret, without which a long press offers no Paste', () => {
  render(<CodeField label="Code" value="" onChange={jest.fn()} />);
  expect(screen.getByLabelText('Code')).not.toHaveProp('caretHidden', true);
});

test('TextField announces its error to screen readers', () => {
  render(<TextField label="Name" error="Enter your name" />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter your name');
});

test('body text scales to 200%', () => {
  render(<Text>Squat</Text>);
  expect(screen.getByText('Squat')).toHaveProp('maxFontSizeMultiplier', 2);
});

test("Sheet closes on Android's back gesture", () => {
  const onClose = jest.fn();
  render(
    <Sheet title="Leave?" onClose={onClose}>
      {null}
    </Sheet>,
    options,
  );
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onClose).toHaveBeenCalled();
});

describe('Screen', () => {
  test('scrolls its content clear of the tab bar and the home indicator', () => {
    render(<Screen hasTabBar>{null}</Screen>, options);
    expect(screen.UNSAFE_getByType(ScrollView).props.contentContainerStyle).toContainEqual({
      paddingBottom: INSETS.bottom + layout.tabBarHeight + layout.gutter,
    });
  });

  test('rises above the keyboard without counting the bottom inset twice', () => {
    render(<Screen>{null}</Screen>, options);
    expect(screen.UNSAFE_getByType(KeyboardAvoidingView).props).toMatchObject({
      behavior: 'padding',
      keyboardVerticalOffset: -INSETS.bottom,
    });
  });

  test('refreshes on pull', async () => {
    const onRefresh = jest.fn(async () => {});
    render(<Screen onRefresh={onRefresh}>{null}</Screen>, options);
    await act(async () =>
      screen.UNSAFE_getByType(ScrollView).props.refreshControl.props.onRefresh(),
    );
    expect(onRefresh).toHaveBeenCalledTimes(1);
  });
});
