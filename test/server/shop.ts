/** Stocks the shop over HTTP, as an operator. Shared by server tests and browser tests. */
import sharp from 'sharp';

export async function uploadPicture(account) {
  const create = { width: 40, height: 20, channels: 3, background: '#3B4A26' } as const;
  return (await account.post('/images', await sharp({ create }).png().toBuffer())).body;
}

export async function addItem(operator, item = {}) {
  const usual = { name: 'Coffee', costPoints: 20, stock: 5 };
  return (await operator.post('/operator/items', { ...usual, ...item })).body;
}
