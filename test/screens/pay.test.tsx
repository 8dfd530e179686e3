import { screen } from 'expo-router/testing-library';

import { HomeScreen } from '@/components/home/home-screen';
import { PayScreen } from '@/components/pay/pay-screen';

import { press, renderApp, type } from './render-app';

const ROUTES = {
  index: HomeScreen,
  pay: PayScreen,
};

test('pay and savings add up, and a deposit past the limit changes nothing', async () => {
  await renderApp(ROUTES, { url: '/pay' });
  expect(screen.getByTestId('total-won')).toHaveTextContent('₩18,308,064');
  await press('Savings', 'tab');
  // 18 deposits of 100,000, matched in full, at no interest.
  type('Monthly deposit', '10만');
  type('Yearly interest', '0');
  type('Monthly deposit', '600000');
  expect(screen.getByText('Enter 550,000 or less.')).toBeOnTheScreen();
  expect(screen.getByTestId('total-won')).toHaveTextContent('₩3,600,000');
});
