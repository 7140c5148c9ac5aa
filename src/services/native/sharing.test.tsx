import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function readSharedBytes() {
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  return [...(await new File(uri).bytes())];
}

test('shares an image as a PNG file with the given name', async () => {
  await sharing.shareImage(Uint8Array.of(1, 2, 3), 'streak-7.png');

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*\/streak-7\.png$/), {
    mimeType: 'image/png',
  });
});

test('replaces an earlier file of the same name', async () => {
  await sharing.shareImage(Uint8Array.of(1, 2, 3), 'poster.png');

  await sharing.shareImage(Uint8Array.of(4, 5), 'poster.png');

  expect(await readSharedBytes()).toEqual([4, 5]);
});

test('rejects when the share sheet cannot open', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No activity.'));

  await expect(sharing.shareImage(Uint8Array.of(1), 'poster.png')).rejects.toThrow('No activity.');
});

test('shares text as a message, the one field that both platforms read', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await sharing.shareText('048213');

  expect(share).toHaveBeenCalledWith({ message: '048213' });
});
