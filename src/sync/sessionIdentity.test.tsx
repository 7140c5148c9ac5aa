import { version as getUuidVersion } from 'uuid';

import { createSessionIdentity } from './sessionIdentity';

const createId = (timeMs: number) =>
  createSessionIdentity({ getTimeMs: () => timeMs, getTimeZone: () => 'UTC' }).id;

test('creates a version 7 UUID', () => {
  expect(getUuidVersion(createId(1_800_000_000_000))).toBe(7);
});

test('creates ids that sort by time', () => {
  const ids = Array.from({ length: 50 }, (_, index) => createId(1_800_000_000_000 + index));
  expect([...ids].sort()).toEqual(ids);
});

test('creates different ids at one instant', () => {
  expect(createId(1_800_000_000_000)).not.toBe(createId(1_800_000_000_000));
});
