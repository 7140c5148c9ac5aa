import { createTestDevice } from '@test/createTestDevice';
import { flushUpdates, pressButton } from '@test/renderApp';
import { render, screen } from '@testing-library/react-native';

import { Text } from '@/components/Text';
import { ServicesContext } from '@/services/ServicesContext';
import { SyncProvider } from '@/sync/SyncProvider';
import { useProfile } from '@/sync/useProfile';

import { QueryFallback } from './QueryFallback';

function ProfileName({ isCompact }) {
  const profile = useProfile();
  if (!profile.data)
    return <QueryFallback query={profile} cardHeights={[96]} isCompact={isCompact} />;
  return <Text>{profile.data.displayName}</Text>;
}

let device;
beforeEach(() => {
  device = createTestDevice();
});

async function renderProfileName(isCompact = false) {
  const { credentials } = device.api.addUser({ displayName: 'Maya' });
  render(
    <ServicesContext value={device.services}>
      <SyncProvider credentials={credentials} onUnauthorized={jest.fn()}>
        <ProfileName isCompact={isCompact} />
      </SyncProvider>
    </ServicesContext>,
  );
  await flushUpdates();
}

test('shows a skeleton while the first reply is under way', async () => {
  device.api.holdReplies('*');
  await renderProfileName();
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test.each([
  ['internalError', /went wrong on our side/],
  ['captivePortal', /Can't reach Tallyfive/],
])('explains %s in plain words', async (fault, expectedMessage) => {
  device.api.setFault('*', fault);
  await renderProfileName();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test.each([false, true])('loads the data on Retry (compact: %s)', async (isCompact) => {
  device.api.setFault('*', 'internalError');
  await renderProfileName(isCompact);
  device.api.setFault('*', null);
  await pressButton('Retry');
  expect(screen.getByText('Maya')).toBeOnTheScreen();
});

test('says that the phone is offline, and loads by itself on reconnect', async () => {
  await device.setOnline(false);
  await renderProfileName();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  await device.setOnline(true);
  expect(await screen.findByText('Maya')).toBeOnTheScreen();
});
