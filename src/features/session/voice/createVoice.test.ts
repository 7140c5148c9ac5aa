import { createVoice } from './createVoice';

jest.useFakeTimers();

function createRecordedVoice() {
  const spokenTexts: string[] = [];
  const voice = createVoice({ speak: (text) => spokenTexts.push(text), stop: jest.fn() });
  return { voice, spokenTexts };
}

test.each([
  ['count', 'announcement'],
  ['count', 'prompt'],
  ['prompt', 'announcement'],
] as const)('drops a %s that would cut off the %s in progress', (laterPriority, firstPriority) => {
  const { voice, spokenTexts } = createRecordedVoice();

  voice.speak('Goal met', firstPriority);
  jest.advanceTimersByTime(700);
  voice.speak('12', laterPriority);

  expect(spokenTexts).toEqual(['Goal met']);
});

test.each([
  ['count', 'count'],
  ['prompt', 'count'],
  ['announcement', 'prompt'],
] as const)('lets a new %s interrupt a %s', (laterPriority, firstPriority) => {
  const { voice, spokenTexts } = createRecordedVoice();

  voice.speak('first', firstPriority);
  voice.speak('second', laterPriority);

  expect(spokenTexts).toEqual(['first', 'second']);
});

test('speaks counts again once an announcement has ended', () => {
  const { voice, spokenTexts } = createRecordedVoice();

  voice.speak('Goal met', 'announcement');
  jest.advanceTimersByTime(2000);
  voice.speak('12', 'count');

  expect(spokenTexts).toEqual(['Goal met', '12']);
});
