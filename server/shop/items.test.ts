import * as v from 'valibot';
import { expect, test } from 'vitest';

import { itemChange, itemDraft, itemFormSchema } from '../../src/lib/shop/forms';
import { testServer } from '../../test/server/harness';

const server = testServer();

test('fault: restocking from a form opened earlier keeps a colleague’s new price', async () => {
  const [first, second] = await server.members(2, { operator: true });
  const { body: opened } = await first.post('/operator/items', {
    name: 'Coffee',
    costPoints: 20,
    stock: 3,
  });
  const save = (operator, typed) =>
    operator.patch(
      `/operator/items/${opened.id}`,
      itemChange(opened, v.parse(itemFormSchema, { ...itemDraft(opened), ...typed }))
    );

  await save(second, { costPoints: '30', active: false });
  const { body } = await save(first, { stock: '13' });
  expect(body).toEqual({ ...opened, costPoints: 30, active: false, stock: 13 });
});
