import { fireEvent, screen } from 'expo-router/testing-library';

import { PayScreen } from '@/components/pay/pay-screen';

import { press, renderApp, sees, settle, type } from './render-app';

async function typeAndLeave(label, ...steps) {
  for (const text of steps) type(label, text);
  fireEvent(screen.getByLabelText(label), 'blur');
  await settle();
}

test('pay and savings add up, and only a finished, valid value is saved', async () => {
  const { store } = await renderApp({ pay: PayScreen }, { url: '/pay' });
  expect(screen.getByTestId('total-won')).toHaveTextContent('₩18,308,064');
  await press('Savings', 'tab');
  await typeAndLeave('Monthly deposit', '1', '10', '10만');
  await typeAndLeave('Yearly interest', '0');
  expect(screen.getByLabelText('Monthly deposit')).toHaveDisplayValue('100,000');

  await typeAndLeave('Monthly deposit', '10', '1', '');
  await typeAndLeave('Monthly deposit', '6', '60', '600', '6000', '60000', '600000');
  await typeAndLeave('Yearly interest', '5', '55');
  sees('Enter 550,000 or less.');
  expect(store.getState().savings).toMatchObject([{ deposit: 100_000, rate: 0 }]);
  // 18 deposits of 100,000, matched in full, at no interest.
  expect(screen.getByTestId('total-won')).toHaveTextContent('₩3,600,000');

  type('Monthly deposit', '20만');
  await press('Pay', 'tab');
  expect(store.getState().savings).toMatchObject([{ deposit: 200_000, rate: 0 }]);
});
