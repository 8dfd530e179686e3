/** The system's own AES-GCM: CryptoKit, javax.crypto or Web Crypto. */
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { Cipher } from '@/lib/backup/cipher';
import type { Bytes } from '@/lib/files/bytes';

export const cipher: Cipher = {
  async seal(key, plain, additionalData) {
    const secret = await AESEncryptionKey.import(key);
    const sealed = await aesEncryptAsync(plain, secret, { additionalData });
    return (await sealed.combined()) as Bytes;
  },

  async open(key, sealed, additionalData) {
    const secret = await AESEncryptionKey.import(key);
    const box = AESSealedData.fromCombined(sealed);
    return (await aesDecryptAsync(box, secret, { additionalData })) as Bytes;
  },
};
