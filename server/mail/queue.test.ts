import { randomUUID } from 'node:crypto';

import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { startMailCatcher } from '../../dev/mail-catcher';
import { eventually, testServer } from '../../test/server/harness';
import { addItem } from '../../test/server/shop';
import { queueMail, workMailQueue } from './queue';

const MINUTE = 60_000;
const server = testServer();
let operator;
beforeAll(async () => {
  operator = await server.member({ operator: true });
  await server.mail.stop();
});

async function startSmtp(onMail?) {
  const smtp = await startMailCatcher({ port: server.mail.port, onMail });
  onTestFinished(smtp.stop);
  return smtp;
}

async function sendVoucher() {
  const [item, buyer] = [await addItem(operator), await server.member({ points: 20 })];
  const { id } = (await buyer.post('/shop/redeem', { itemId: item.id })).body;
  const voucher = randomUUID();
  expect((await operator.post(`/operator/redemptions/${id}/send`, { voucher })).status).toBe(200);
  return { buyer, id, voucher };
}

const queued = () => server.db.run('SELECT FROM mail_queue');
const queue = ({ uid }, text) => queueMail(server.db, uid, { subject: 'Hi', text }, new Date());

test('fault: while SMTP withholds its answer, 12 vouchers are shown as sent and no transaction waits', async () => {
  let answer;
  const withheld = new Promise((resolve) => (answer = resolve));
  const smtp = await startSmtp(() => withheld);
  const orders = await Promise.all(Array.from({ length: 12 }, sendVoucher));
  await eventually(() => smtp.caught).toHaveLength(1);

  const waiting = await server.db.run(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND state = 'idle in transaction'`
  );
  expect(waiting).toBe(0);
  for (const { buyer, id, voucher } of orders) {
    expect((await operator.post(`/operator/redemptions/${id}/cancel`)).code).toBe('alreadySettled');
    expect((await buyer.get('/shop/redemptions')).body.items).toMatchObject([
      { status: 'sent', voucher },
    ]);
  }
  const { bytes } = await operator.get('/operator/redemptions?status=sent');
  expect(String(bytes)).not.toContain(orders[0].voucher);

  answer();
  await eventually(queued).toBe(0);
  expect(smtp.caught).toHaveLength(12);
});

test('fault: a mail that fails is sent when SMTP is back', async () => {
  const { buyer, voucher } = await sendVoucher();
  const soon = [new Date(Date.now() + 2 * MINUTE)];
  await eventually(() =>
    server.db.run('SELECT FROM mail_queue WHERE tries = 1 AND due_at < $1', soon)
  ).toBe(1);
  const smtp = await startSmtp();
  server.clock.advance(2 * MINUTE);
  await eventually(queued).toBe(0);
  expect(smtp.lastTo(buyer.email).text).toContain(voucher);
  expect(server.logs.join()).not.toMatch(new RegExp(`${voucher}|${buyer.email}`));
});

test('several senders mail each once, take over from a dead one, and give up on no mailbox', async () => {
  const smtp = await startSmtp();
  const member = await server.member();
  await queue(member, 'held by a process that died');
  await server.db.run(`UPDATE mail_queue SET tries = 1, due_at = now() + interval '10 minutes'`);
  await queue(await server.member({ email: 'gone@example.invalid' }), 'refused');
  for (let count = 0; count < 15; count++) await queue(member, String(count));

  server.clock.advance(11 * MINUTE);
  for (let count = 0; count < 4; count++) onTestFinished(workMailQueue(server.parts));
  await eventually(queued).toBe(0);
  expect(smtp.caught).toHaveLength(16);
  expect(new Set(smtp.caught.map(({ text }) => text)).size).toBe(16);
});
