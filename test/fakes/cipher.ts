import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

/** Node's AES-GCM in the place of the device's. */
export function fakeCipher() {
  return {
    async seal(key, plain, label) {
      const nonce = randomBytes(12);
      const aes = createCipheriv('aes-256-gcm', key, nonce).setAAD(label);
      return Buffer.concat([nonce, aes.update(plain), aes.final(), aes.getAuthTag()]);
    },
    async open(key, sealed, label) {
      const aes = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12)).setAAD(label);
      aes.setAuthTag(sealed.subarray(-16));
      return Buffer.concat([aes.update(sealed.subarray(12, -16)), aes.final()]);
    },
  };
}
