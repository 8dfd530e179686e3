import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Gallery } from './types';

const WRITE_ONLY = true;

export const gallery: Gallery = {
  pixelsAPoint: PixelRatio.get(),

  async snapshot(view, pixels) {
    // Android's layout can round a pixel off. iOS's does not, and would read the size as points.
    const size = Platform.OS === 'android' ? pixels : undefined;
    const file = await captureRef(view, { format: 'png', result: 'tmpfile', ...size });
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
