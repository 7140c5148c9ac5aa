import { getInitial } from './names';

test.each([
  ['alex', 'A'],
  ['émile', 'É'],
  ['李明', '李'],
  ['مريم', 'م'],
  ['किरण', 'कि'],
  ['"Sam"', 'S'],
  ['🏋🏽‍♀️ Jo', '🏋🏽‍♀️'],
  ['🇳🇿 Kiwi', '🇳🇿'],
])('the initial of %s is %s', (name, expectedInitial) => {
  expect(getInitial(name)).toBe(expectedInitial);
});
