import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo, StyleSheet, Text } from 'react-native';
import Toast from 'react-native-toast-message';

import { ChecklistScreen } from '@/components/checklist/checklist-screen';
import { FiguresScreen } from '@/components/home/figures-screen';
import { HomeScreen } from '@/components/home/home-screen';
import { HelplinesScreen } from '@/components/more/helplines-screen';
import { MoreScreen } from '@/components/more/more-screen';
import { PhoneHoursScreen } from '@/components/profile/phone-hours-screen';
import { notify } from '@/hooks/notify';

import { anEvent } from '../helpers/schedule';
import { aSoldier, withSoldier } from '../helpers/soldiers';
import { HIDDEN, press, renderApp, sees, type } from './render-app';

const ROUTES = {
  index: HomeScreen,
  checklist: ChecklistScreen,
  figures: FiguresScreen,
  'phone-hours': PhoneHoursScreen,
  more: MoreScreen,
  helplines: HelplinesScreen,
  card: () => null,
};

const open = (day, { url, events = [], ...own } = {}) =>
  renderApp(ROUTES, {
    url,
    now: `${day}T12:00:00+09:00`,
    saved: { ...withSoldier({ enlistmentDate: '2026-03-09', ...own }), events },
  });

const smallestText = () =>
  Math.min(
    ...screen
      .UNSAFE_getAllByType(Text)
      .filter(({ props }) => props.maxFontSizeMultiplier)
      .map(({ props }) => StyleSheet.flatten(props.style).fontSize)
  );

test('before enlistment each count stands by its date, and the checklist can be ticked', async () => {
  const list = [
    aSoldier({ enlistmentDate: '2027-03-22' }),
    aSoldier({ id: 'b', nickname: 'Hyun' }),
  ];
  await renderApp(ROUTES, {
    now: '2027-01-08T12:00:00+09:00',
    saved: { soldiers: { list, activeId: 'a' } },
  });
  expect(screen.getByTestId('enlistment')).toHaveTextContent(/2027\.03\.22/);
  expect(screen.getByTestId('countdown')).toHaveTextContent(/D-73/);
  expect(screen.getByTestId('discharge')).toHaveTextContent(/2028\.09\.21.*D-622/);

  await press(/Ready for camp/);
  sees('민준');
  await press(/Haircut/, 'checkbox');
  await press('Back');
  sees('1/18');
  await press('Switch soldier');
  expect(screen.getByRole('button', { name: /Enlistment 2027\.03\.22/ })).toHaveTextContent(/D-73/);
});

test('the phone line follows the hours that are entered', async () => {
  await open('2027-01-08');
  await press(/Phone today from 18:00/);
  type('Weekdays from', '5:30 pm');
  await press('Save');
  sees(/Phone today from 17:30/);
});

test('a birthday in training says both, holds still with reduced motion, and leads to its card', async () => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);
  const events = [anEvent('training', '2027-02-18/2027-02-21')];
  await open('2027-02-20', { birthday: '2005-02-20', events });
  sees('In training · Contact D-2');
  const [piece] = screen
    .getByTestId('confetti', HIDDEN)
    .findAll(({ type, props }) => type === 'View' && props.style?.transform);
  expect(piece.props.style.transform[0]).toEqual({ translateY: 0 });
  expect(screen.getByTestId('today')).toHaveTextContent(/민준’s birthday/);
  await press(/Make a fuss/);
  expect(screen).toHavePathnameWithParams('/card?kind=occasion');
});

test('discharge day looks back, and no longer waits', async () => {
  await open('2027-09-08', { events: [anEvent('visit', '2026-06-06')] });
  sees('민준 comes home');
  expect(screen.getByTestId('look-back')).toHaveTextContent('Days waited549Meetings1');
  expect(screen.queryByText(/Waiting|Add leave/)).toBeNull();
});

test('a parent sees three answers in large type, and the rest a tap away', async () => {
  await open('2027-01-08', { version: 'parent', events: [anEvent('visit', '2027-01-16')] });
  expect(screen.getByTestId('countdown')).toHaveTextContent('243days to go');
  expect(screen.getByTestId('next-meetings')).toHaveTextContent(/in 8 days.*Jan 16 · Visit/);
  sees('306 of 549 days gone');
  expect(screen.queryByText('Corporal, step 2')).toBeNull();
  await press('Rank, pay step and more');
  sees('Corporal, step 2');
  expect(smallestText()).toBe(16);
});

test('a parent’s More is short, and a helpline is a tap from a call', async () => {
  const { device } = await open('2027-01-08', { version: 'parent', url: '/more' });
  expect(screen.getAllByRole('button')).toHaveLength(6);
  await press('Everything else');
  sees('Backup and restore');
  await press(/Helplines/);
  await press('Call Defence Help Call on 1303');
  expect(device.links.opened).toEqual(['tel:1303']);
});

test('in large text only the main button stays at the foot, and toasts keep above it', async () => {
  await open('2027-01-08');
  const layOut = (view, height) =>
    fireEvent(view, 'layout', { nativeEvent: { layout: { height } } });
  const main = () => screen.getByRole('button', { name: 'Send a cheer' });

  layOut(screen.getByTestId('home-buttons'), 180);
  expect(within(screen.getByTestId('home-buttons')).getAllByRole('button')).toHaveLength(2);

  layOut(main(), 120);
  act(() => notify('Saved'));
  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(120 + 56);
});
