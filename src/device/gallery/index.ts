import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { Gallery } from './types';

const WRITE_ONLY = true;

export const gallery: Gallery = {
  async snapshot(view) {
    const file = await captureRef(view, { format: 'png', result: 'tmpfile' });
    // iOS gives a bare path, Android an address.
    return file.startsWith('/') ? `file://${file}` : file;
  },

  async save(uri) {
    const { granted } = await requestPermissionsAsync(WRITE_ONLY, []);
    if (!granted) return 'denied';
    await Asset.create(uri);
    return 'saved';
  },

  canShare: isAvailableAsync,
  share: (uri) => shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }),
};
