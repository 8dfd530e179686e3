import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Storage } from './types';

export const asyncStorage: Storage = {
  keys: () => AsyncStorage.getAllKeys(),
  read: (key) => AsyncStorage.getItem(key),
  write: (entries) => AsyncStorage.multiSet(entries),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};
