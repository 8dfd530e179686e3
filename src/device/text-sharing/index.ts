import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import type { TextSharing } from './types';

export const textSharing: TextSharing = {
  copy: (text) => setStringAsync(text),
  share: (message) => Share.share({ message }),
};
