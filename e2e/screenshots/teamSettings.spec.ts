import { createSampleTeam } from '../support/sampleTeam';
import { expect, LONGEST_DISPLAY_NAME, test } from '../support/screenshotFixtures';

test('team settings', async ({ phone, createUser, captureState, isSmall }) => {
  const [owner] = await createSampleTeam(createUser, { isSmall });
  const memberName = isSmall ? LONGEST_DISPLAY_NAME : 'Maya';
  await phone.launch(owner, '/team');
  await phone.pressButton('Team settings');
  await expect(phone.getButton('Delete team')).toBeVisible();
  await captureState('team-settings');

  await phone.pressButton('Fewer minutes');
  await captureState('team-settings-edited');

  await phone.pressButton('Save');
  await expect(phone.getText(/min a day starts tomorrow/)).toBeVisible();
  await captureState('team-settings-minimum-tomorrow');

  await expect(phone.getText('Changes saved')).toBeHidden();
  await phone.scrollToCenter(phone.getButton('Delete team'));
  await captureState('team-settings-scrolled');

  for (const [buttonName, stateName] of [
    ['Delete team', 'team-settings-deleting'],
    ['New code', 'team-settings-new-code'],
    ['Transfer ownership', 'team-settings-transferring'],
  ]) {
    await phone.pressButton(buttonName);
    await expect(phone.sheet).toBeVisible();
    await captureState(stateName);
    await phone.pressSheetButton('Cancel');
  }

  await phone.pressButton(`Remove ${memberName}`);
  await expect(phone.sheet).toBeVisible();
  await captureState('team-settings-removing');

  await phone.pressSheetButton('Remove');
  await expect(phone.sheet).toContainText('can still rejoin');
  await captureState('team-settings-new-code-offer');
});
