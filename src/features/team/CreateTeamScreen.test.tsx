import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, typeText } from '@test/renderApp';
import {
  addPendingSession,
  createTeamFixture,
  listRequestBodies,
  namesInOtherScripts,
} from '@test/team/teamFixture';

const NAME_LABEL = 'Team name';
const MINIMUM_LABEL = 'Daily minimum in minutes';

async function openCreateTeam(fixture = createTeamFixture()) {
  const app = await renderApp(fixture.device, { user: fixture.soloUser, path: '/team' });
  await pressButton('Create team');
  return { ...fixture, ...app };
}

async function submitName(name: string) {
  await typeText(NAME_LABEL, name);
  await pressButton('Create');
}

test('sends the trimmed name with a default minimum of 15', async () => {
  const { device } = await openCreateTeam();

  await submitName('  Lunch Club ');

  expect(listRequestBodies(device, 'createTeam')).toEqual([
    { name: 'Lunch Club', dailyMinMinutes: 15 },
  ]);
});

test('shows the new code with copy and share', async () => {
  await openCreateTeam();

  await submitName('Lunch Club');

  expect(screen.getByText('048 214')).toBeVisible();
  expect(screen.getAllByRole('button', { name: /^(Copy|Share) code$/ })).toHaveLength(2);
});

test.each(namesInOtherScripts)('ends on the Team tab, with the name %s as typed', async (name) => {
  const { getPathname } = await openCreateTeam();

  await submitName(name);
  await pressButton('Done');

  expect(getPathname()).toBe('/team');
  expect(screen.getByText(name)).toBeVisible();
});

test.each([
  ['More minutes', '20'],
  ['Fewer minutes', '10'],
])('"%s" steps the minimum to %s', async (buttonName, expectedValue) => {
  await openCreateTeam();

  await pressButton(buttonName);

  expect(screen.getByLabelText(MINIMUM_LABEL)).toHaveDisplayValue(expectedValue);
});

test.each([
  [' ', '15', 'Give your team a name'],
  ['💪', '15', 'Use at least 2 characters'],
  ['x'.repeat(31), '15', 'Use 30 characters or fewer'],
  ['Lunch Club', '4', 'Choose at least 5 minutes'],
  ['Lunch Club', '121', 'Choose 120 minutes or fewer'],
  ['Lunch Club', '7.5', 'Use a whole number of minutes'],
])('refuses the name "%s" with the minimum %s', async (name, minimum, expectedError) => {
  const { device } = await openCreateTeam();
  await typeText(MINIMUM_LABEL, minimum);

  await submitName(name);

  expect(screen.getByText(expectedError)).toBeVisible();
  expect(listRequestBodies(device, 'createTeam')).toEqual([]);
});

test('creates one team for a double tap', async () => {
  const { device, api } = await openCreateTeam();
  api.holdReplies('createTeam');

  await submitName('Lunch Club');
  await pressButton('Create');

  expect(listRequestBodies(device, 'createTeam')).toHaveLength(1);
});

test('sends a pending session first, so that it keeps the solo minimum', async () => {
  const fixture = createTeamFixture();
  await addPendingSession(fixture.device, fixture.soloUser);
  const { api } = await openCreateTeam(fixture);
  api.setFault('createSession', null);
  await typeText(MINIMUM_LABEL, '30');

  await submitName('Lunch Club');

  expect(screen.getByText(/Today's goal is still 15 min/)).toBeVisible();
});

test('keeps the typed name when offline', async () => {
  const { device } = await openCreateTeam();
  await device.setOnline(false);

  await submitName('Lunch Club');

  expect(screen.getByText(/^Can't reach Tallyfive/)).toBeVisible();
  expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Lunch Club');
});

test('leads to the created team when a retry follows a lost reply', async () => {
  const { api } = await openCreateTeam();
  api.setFault('createTeam', 'lostReply');
  await submitName('Lunch Club');
  api.setFault('createTeam', null);

  await pressButton('Create');
  await pressButton('Open my team');

  expect(screen.getByText('1/5 members · 15 min a day')).toBeVisible();
});

describe('going back', () => {
  test('closes an untouched form without a question', async () => {
    const { getPathname } = await openCreateTeam();

    await pressButton('Back');

    expect(getPathname()).toBe('/team');
  });

  test('keeps the typed name after "Keep editing"', async () => {
    await openCreateTeam();
    await typeText(NAME_LABEL, 'Lunch Club');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Lunch Club');
  });

  test('closes the form after "Discard"', async () => {
    const { getPathname } = await openCreateTeam();
    await typeText(NAME_LABEL, 'Lunch Club');

    await pressButton('Back');
    await pressButton('Discard');

    expect(getPathname()).toBe('/team');
  });
});
