import { wakeLock } from './wakeLock';

const mockActiveTags = new Set<string>();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag) => mockActiveTags.delete(tag),
}));

beforeEach(() => mockActiveTags.clear());

test('lets the screen sleep after the release', () => {
  const release = wakeLock.acquire();

  release();

  expect(mockActiveTags.size).toBe(0);
});

test('keeps the screen on while another holder remains', () => {
  const releaseFirst = wakeLock.acquire();
  wakeLock.acquire();

  releaseFirst();

  expect(mockActiveTags.size).toBe(1);
});
