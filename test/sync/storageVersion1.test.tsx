import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../createTestDevice';
import { renderApp } from '../renderApp';
import version1Rows from './storageVersion1.json';

const credentials = { userId: '11111111-1111-4111-8111-111111111111', token: 'unused' };

test('the Team tab opens offline from version 1 rows', async () => {
  const device = createTestDevice();
  for (const [key, value] of Object.entries(version1Rows)) {
    // The draft would open its Summary over the tab.
    if (!key.includes(':draft:')) await device.services.storage.setItem(key, JSON.stringify(value));
  }
  await device.setOnline(false);

  await renderApp(device, { user: { credentials }, path: '/team' });

  expect(screen.getByText('Morning Crew')).toBeVisible();
  expect(screen.getByText('Last updated 7:30')).toBeVisible();
});
