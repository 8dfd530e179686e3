/** Stocks the shop over HTTP, as an operator. Shared by server tests and browser tests. */

export async function addItem(operator, item = {}) {
  const usual = { name: 'Coffee', costPoints: 20, stock: 5 };
  return (await operator.post('/operator/items', { ...usual, ...item })).body;
}
