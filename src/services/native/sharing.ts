import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../services';

export const sharing: Sharing = {
  async shareImage(pngBytes, fileName) {
    // The system clears the cache. Deleting the file here would be too early on Android, where the
    // receiving app reads it after `shareAsync` has resolved.
    const file = new File(Paths.cache, fileName);
    file.write(pngBytes);
    await shareAsync(file.uri, { mimeType: 'image/png' });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async copyText(text) {
    await setStringAsync(text);
  },
};
