/** The system's own AES-GCM: CryptoKit, javax.crypto or Web Crypto. */
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import { type Cipher, CIPHER_OVERHEAD } from '@/lib/backup/cipher';
import type { Bytes } from '@/lib/files/bytes';

export const cipher: Cipher = {
  async seal(key, plain, additionalData) {
    const secret = await AESEncryptionKey.import(key);
    const sealed = await aesEncryptAsync(plain, secret, { additionalData, nonce: { length: 12 } });
    return (await sealed.combined()) as Bytes;
  },

  async open(key, sealed, additionalData) {
    const secret = await AESEncryptionKey.import(key);
    const box = AESSealedData.fromCombined(sealed);
    const plain = await aesDecryptAsync(box, secret, { additionalData });
    // Android hands back its whole output buffer, whose size is only an upper bound.
    return plain.slice(0, sealed.length - CIPHER_OVERHEAD);
  },
};
