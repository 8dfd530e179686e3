import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DigScreen } from '@/components/games/dig-screen';
import { GamesScreen } from '@/components/games/games-screen';
import { MergeScreen } from '@/components/games/merge-screen';
import { LADDER } from '@/components/games/rank-tile';
import { contrast } from '@/lib/colour';
import { startMerge } from '@/lib/games/merge';

import { silent } from '../fakes/network';
import { digToTheEnd, runOf } from '../helpers/games';
import { aMember, signedIn } from '../helpers/online';
import { withSoldier } from '../helpers/soldiers';
import { press, renderApp, settle } from './render-app';

const ROUTES = { index: GamesScreen, 'games/dig': DigScreen, 'games/2048': MergeScreen };
const playing = (games) => ({ ...withSoldier(), games: { playing: games, best: {} } });

test('the last swing ends a dig, and its score is posted at the second try', async () => {
  const run = runOf(digToTheEnd(1));
  const own = { ...aMember(), place: 1234, score: run.score };
  const { device, store } = await renderApp(
    ROUTES,
    signedIn(
      { 'GET /scores/dig': { top: [], own: null, players: 0 }, 'POST /scores': silent() },
      {},
      playing({ dig: { ...run, moves: run.moves.slice(0, -1) } })
    )
  );
  expect(await screen.findByText('No scores yet')).toBeOnTheScreen();
  await press(/Resume/);
  await press(/^Down/);
  expect(screen.queryByText('Play again')).toBeNull();
  await settle(600);
  expect(screen.getByText('Your best yet')).toBeOnTheScreen();

  await press('Post to the leaderboard');
  expect(store.getState().games.best.dig).toEqual(run);
  device.network.routes['POST /scores'] = own;
  await press('Post to the leaderboard');
  expect(device.network.sent('POST /scores')[1].data).toEqual({ game: 'dig', ...run });
  expect(screen.getByText('Posted. You are number 1,234.')).toBeOnTheScreen();
  expect(screen.queryByText('Post to the leaderboard')).toBeNull();
});

test('one long swipe makes one move, two colonels win, and a new game keeps the best score', async () => {
  const cells = [10, 10, ...Array(14).fill(0)];
  const { store } = await renderApp(ROUTES, {
    url: '/games/2048',
    saved: playing({ 2048: { ...startMerge(1), cells } }),
  });
  const drag = [0, 30, 60, 90].map((translationY) => ({ state: State.ACTIVE, translationY }));
  act(() => fireGestureHandler(getByGestureTestId('board'), drag));
  await press('Left');
  expect(store.getState().games.playing[2048].moves).toBe('DL');

  await settle(600);
  await press('Keep going');
  expect(screen.getByLabelText(/Row 4: Brig Gen/)).toBeOnTheScreen();
  await press('New game');
  expect(screen.getByText('Start a new game?')).toBeOnTheScreen();
  await press('New game');
  expect(screen.getByTestId('Score')).toHaveTextContent('0');
  expect(screen.getByTestId('Best')).toHaveTextContent('2,048');
});

test('fault: Play after a finished game starts a new one', async () => {
  await renderApp(ROUTES, { saved: playing({ dig: runOf(digToTheEnd(1)) }) });
  fireEvent.press(screen.getByTestId('game-dig'));
  await settle(700);
  expect(screen.getByTestId('Score')).toHaveTextContent('0');
  expect(screen.queryByText('Play again')).toBeNull();
});

test('a long name on the leaderboard wraps, and is never cut short', async () => {
  const top = [{ uid: 'u', displayName: 'Waiting since March', place: 1, score: 1840 }];
  await renderApp(ROUTES, signedIn({ 'GET /scores/dig': { top, own: null, players: 1 } }));
  expect(await screen.findByText('Waiting since March')).not.toHaveProp('numberOfLines');
});

test('every rank can be read on its tile', () => {
  expect(LADDER.filter(([, cloth, thread]) => contrast(cloth, thread) < 4.5)).toEqual([]);
});
