import { startMerge } from '../../src/lib/games/merge';
import { digToTheEnd, mergeToTheEnd } from '../helpers/games';
import { withSoldier } from '../helpers/soldiers';
import { openSignedIn } from './account';
import { expect, openApp, press, storedText, test } from './app';
import { createAccount } from './server-helpers';

const ARROWS = { L: 'ArrowLeft', R: 'ArrowRight', U: 'ArrowUp', D: 'ArrowDown' };
const WASD = { L: 'a', R: 'd', U: 'w', D: 's' };
/** The game of 2048 that it deals is soon over. */
const SHORT_SEED = 970;

const playing = (games) => ({ saved: { ...withSoldier(), games: { playing: games, best: {} } } });
const NEW_DIG = playing({ dig: { seed: 1, moves: '', score: 0 } });
const figure = ({ score }) => score.toLocaleString('en-US');

async function type(page, moves, keys) {
  for (const move of moves) await page.keyboard.press(keys[move]);
}

test('a dig is played to its end across a restart, posted, and withdrawn', async ({ page }) => {
  const game = digToTheEnd(1, 1);
  const account = await createAccount({ displayName: 'Digger' });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openSignedIn(page, account, '/games/dig', NEW_DIG);
  await type(page, game.moves.slice(0, 30), ARROWS);
  await expect.poll(() => storedText(page, 'games')).toContain(game.moves.slice(0, 30));

  await page.goto('/games');
  await press(page, /Resume/);
  await page.getByTestId('board').waitFor();
  await type(page, game.moves.slice(30), WASD);
  await expect(page.getByText(`You reached ${game.depth} m`)).toBeVisible();
  await press(page, 'Post to the leaderboard');
  await expect(page.getByText(/^Posted\. You are number/)).toBeVisible();

  await press(page, 'Back');
  await expect(page.getByTestId('own-place').first()).toContainText(`DiggerYou${figure(game)}`);
  await press(page, 'Remove my score');
  await press(page, 'Remove');
  await expect(page.getByText(`Post ${figure(game)} to the leaderboard`)).toBeVisible();
  expect((await account.get('/scores/dig')).body.own).toBeNull();
});

test('2048 is played to its end offline, and the next game keeps the best score', async ({
  page,
  context,
}) => {
  const game = mergeToTheEnd(SHORT_SEED);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, '/games/2048', playing({ 2048: startMerge(SHORT_SEED) }));
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await type(page, game.moves.slice(0, 10), ARROWS);

  // Keys that are pressed under a dialog would put the rest of the game out of step.
  await press(page, 'New game');
  await type(page, 'ULUR', ARROWS);
  await press(page, 'Cancel');
  await type(page, game.moves.slice(10), ARROWS);
  await expect(page.getByText('Your final rank')).toBeVisible();

  await press(page, 'Play again');
  await expect(page.getByTestId('Score')).toHaveText('0');
  await expect(page.getByTestId('Best')).toHaveText(figure(game));
});

for (const [reducedMotion, colonels] of [
  ['no-preference', 2],
  ['reduce', 0],
]) {
  test(`with motion at ${reducedMotion}, ${colonels} colonels slide into a general`, async ({
    page,
  }) => {
    const cells = [10, 10, ...Array(14).fill(0)];
    await page.emulateMedia({ reducedMotion });
    await openApp(page, '/games/2048', playing({ 2048: { ...startMerge(1), cells } }));
    const board = page.getByTestId('board');
    const places = () =>
      board
        .getByText('Colonel')
        .evaluateAll((tiles) =>
          tiles.map((tile) => tile.getBoundingClientRect().x).sort((a, b) => a - b)
        );
    const before = await places();
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);

    await page.keyboard.press('ArrowRight');
    await page.clock.runFor(50);
    const isUnderWay = (x, at, [first, second]) => x > before[at] && first < second;
    await expect.poll(async () => (await places()).filter(isUnderWay)).toHaveLength(colonels);

    await page.clock.resume();
    await press(page, 'Keep going');
    await press(page, 'Down');
    await expect(board.getByRole('img', { name: /Row [34]: [^.]*Brig Gen\./ })).toBeVisible();
  });
}

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('a tap or a swipe on the field digs once', async ({ page, context }) => {
    await openApp(page, '/games/dig', NEW_DIG);
    const board = page.getByTestId('board');
    const { x, y } = await board.boundingBox();
    await board.tap({ position: { x: 30, y: 80 } });
    await board.tap({ position: { x: 180, y: 250 } });

    const device = await context.newCDPSession(page);
    const touch = (type, ...across) =>
      device.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: across.map((each) => ({ x: x + each, y: y + 250 })),
      });
    await touch('touchStart', 250);
    for (const across of [220, 190, 160, 130]) await touch('touchMove', across);
    await touch('touchEnd');
    await expect(board.getByRole('img', { name: /^1 m under .* column 2 / })).toBeVisible();
  });
});
