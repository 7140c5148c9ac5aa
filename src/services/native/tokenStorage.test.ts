import { tokenStorage } from './tokenStorage';

const mockEntries = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockEntries.get(key) ?? null,
  setItemAsync: async (key, value) => mockEntries.set(key, value),
  deleteItemAsync: async (key) => mockEntries.delete(key),
}));

const credentials = { userId: 'user-1', token: 'token-1' };

beforeEach(() => mockEntries.clear());
afterEach(() => jest.restoreAllMocks());

test('loads the saved credentials', async () => {
  await tokenStorage.save(credentials);

  expect(await tokenStorage.load()).toEqual(credentials);
});

test('loads an entry in the format of version 1', async () => {
  mockEntries.set('credentials.v1', '{"userId":"user-1","token":"token-1"}');

  expect(await tokenStorage.load()).toEqual(credentials);
});

test('loads null after clearing', async () => {
  await tokenStorage.save(credentials);

  await tokenStorage.clear();

  expect(await tokenStorage.load()).toBeNull();
});

test('loads null when the entry cannot be decrypted', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(mockEntries, 'get').mockImplementation(() => {
    throw new Error('Could not decrypt the value.');
  });

  expect(await tokenStorage.load()).toBeNull();
});
