import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { createSpeech } from './speech';

const mockUtteranceQueue = [];

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech', () => ({
  speak: (text, { language }) => mockUtteranceQueue.push({ text, language }),
  stop: async () => mockUtteranceQueue.splice(0),
}));

beforeEach(() => jest.clearAllMocks());

test('a new utterance replaces the current one', () => {
  const speech = createSpeech();

  speech.speak('1');
  speech.speak('2');

  expect(mockUtteranceQueue).toMatchObject([{ text: '2' }]);
});

test("names English in the form that the platform's engine takes", () => {
  createSpeech().speak('Go lower');

  expect(mockUtteranceQueue[0].language).toBe(Platform.select({ ios: 'en-US', android: 'en' }));
});

test('sets the audio mode to audible and mixed with music, on iOS only', () => {
  createSpeech();

  expect(jest.mocked(setAudioModeAsync).mock.calls).toEqual(
    Platform.select({
      ios: [[{ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }]],
      android: [],
    }),
  );
});
