import { randomUUID } from 'node:crypto';

import { screen } from 'expo-router/testing-library';

import { ProfileScreen } from '@/components/profile/profile-screen';
import { ChangesScreen } from '@/components/spaces/changes-screen';
import { InviteScreen } from '@/components/spaces/invite-screen';
import { JoinScreen } from '@/components/spaces/join-screen';
import { KeepScreen } from '@/components/spaces/keep-screen';
import { LinkScreen } from '@/components/spaces/link-screen';
import { MatchScreen } from '@/components/spaces/match-screen';
import { ReturningScreen } from '@/components/spaces/returning-screen';
import { TogetherScreen } from '@/components/spaces/together-screen';
import { currentContents } from '@/lib/spaces/outbox';
import { SAVED_SLICES } from '@/stores/saved-slices';
import { newSpace } from '@/stores/spaces/start';
import { emptyState } from '@/stores/storage/entries';

import { refused } from '../fakes/network';
import { aCountdown, LEAVE } from '../helpers/family';
import { aMember, signedIn } from '../helpers/online';
import { withSoldier } from '../helpers/soldiers';
import { press, renderApp, sees, settle, type } from './render-app';

const ROUTES = {
  index: () => null,
  profile: ProfileScreen,
  changes: ChangesScreen,
  invite: InviteScreen,
  join: JoinScreen,
  keep: KeepScreen,
  family: LinkScreen,
  match: MatchScreen,
  returning: ReturningScreen,
  together: TogetherScreen,
};

const [OURS, THEIRS] = [randomUUID(), randomUUID()];
const ME = aMember();
const HIM = { uid: 'him', displayName: 'Minjun', role: 'soldier', since: 1 };
const NOTHING_NEW = { updates: [], ended: [], lost: [], offer: null, waiting: [], unlinked: null };
const { nickname: name, ...TERMS } = aCountdown().soldier;
const { id: leaveId, ...leave } = { ...LEAVE, audience: 'family' };
const LEAVE_KEY = `event:${leaveId}`;
const OPEN_LINK = {
  link: { open: true, token: 'x', seq: 1 },
  linkUrl: 'https://majung.example/f/x',
};

function aSpace(own = {}, { role = 'partner', others = [], linkOnly = false } = {}) {
  const space = newSpace(OURS, 'a', ME, role);
  const roster = { members: [...others, ...space.roster.members], coupleId: null, linkOnly };
  return { ...space, seq: 1, roster, records: { soldier: { ...TERMS, name } }, ...own };
}

const holding = (list, more = {}) => ({
  ...withSoldier(),
  spaces: { ...emptyState(SAVED_SLICES.spaces), list },
  ...more,
});

async function open(url, saved, routes = {}) {
  const options = signedIn({ 'POST /sync': NOTHING_NEW, ...routes }, {}, saved);
  const { device, store } = await renderApp(ROUTES, { url, ...options });
  await settle();
  return { network: device.network, store, space: () => store.getState().spaces.list[0] };
}

test('picking events for the link shares those alone, and nothing before it is made', async () => {
  const visit = { type: 'visit', start: '2025-05-10', title: 'Just us', audience: 'couple' };
  const kept = { ...leave, audience: 'self' };
  const records = { ...aSpace().records, [LEAVE_KEY]: kept, 'event:v': visit };
  const events = [
    { ...kept, id: leaveId, soldierId: 'a' },
    { ...visit, id: 'v', soldierId: 'a' },
  ];
  const { network, space } = await open('/family', holding([aSpace({ records })], { events }), {
    'POST /sync': refused('unavailable'),
  });
  sees('No events are shared');
  await press(/Corporal leave/, 'checkbox');
  expect(screen.getByTestId('link-preview')).toHaveTextContent(/Corporal leave/);
  expect(space().outbox).toEqual([]);

  await press('Create the link');
  expect(currentContents(space())).toEqual({ ...records, [LEAVE_KEY]: leave });
  expect(network.sent(`PUT /spaces/${OURS}/link`)).toEqual([]);
});

describe('when both already have a space', () => {
  const theirs = (own = {}) => {
    const records = { ...aSpace().records, [LEAVE_KEY]: { ...leave, authorUid: HIM.uid } };
    return aSpace({ id: THEIRS, soldierId: null, records, ...own }, { others: [HIM] });
  };
  const MERGE = `POST /spaces/${OURS}/merge`;

  test.each([
    ['carries over after a preview', {}, /Corporal leave/, true],
    ['ends, and she is told first', OPEN_LINK, /so yours ends/, false],
  ])('her link %s', async (_, own, told, keepLink) => {
    const saved = holding([aSpace(OPEN_LINK), theirs(own)]);
    const { network, store } = await open('/match', saved, { [MERGE]: null });
    sees(/Their members become requests/);
    sees(told);
    await press('Start sharing');

    expect(network.sent(MERGE)).toMatchObject([{ data: { into: THEIRS, keepLink } }]);
    expect(store.getState().soldiers.list).toMatchObject([{ id: 'a', spaceId: THEIRS }]);
  });

  test('what her family saw reaches the new members only if she picks it', async () => {
    const visit = { type: 'visit', start: '2025-05-10', title: 'Open day', audience: 'family' };
    const day = { ...visit, start: '2025-05-17', title: 'Picnic' };
    const records = { ...aSpace().records, 'event:v': visit, 'event:d': day };
    const events = [
      { ...visit, id: 'v', soldierId: 'a' },
      { ...day, id: 'd', soldierId: 'a' },
    ];
    const saved = holding([aSpace({ records }), theirs()], { events });
    const { space } = await open('/match', saved, { [MERGE]: null });
    await press(/Open day/, 'checkbox');
    await press('Start sharing');
    expect(currentContents(space())).toMatchObject({
      'event:v': { audience: 'family' },
      'event:d': { audience: 'self' },
    });
  });
});

describe('after the upgrade', () => {
  test('a live link becomes a space only once its owner has seen what leaves the device', async () => {
    const saved = holding(
      [aSpace(OPEN_LINK, { linkOnly: true })],
      withSoldier({ anniversary: '2023-01-01' })
    );
    const { space } = await open('/together', saved);
    await press('See what would change');
    sees('What leaves this device');
    expect(space().outbox).toEqual([]);
    await press('Keep in my account');
    expect(space()).toMatchObject({ id: OURS, startAs: 'partner', link: { open: true } });
    expect(currentContents(space()).couple).toEqual({ anniversary: '2023-01-01' });
  });

  test.each([
    ['partner', 'Share dates too', 'soldier', /until they agree too/],
    ['soldier', 'They are family', 'family', /the partner link and its cheers end/],
    ['parent', 'Become family', 'soldier', /the partner link and its cheers end/],
  ])('a linked %s is offered "%s"', async (version, offer, role, told) => {
    const own = aSpace({}, { role: version === 'parent' ? 'family' : version });
    const { network } = await open('/together', holding([own], withSoldier({ version })), {
      'GET /partner': { partner: HIM, incoming: [] },
    });
    await press(offer);
    sees(told);
    await press('Create an invitation');
    expect(network.sent(`POST /spaces/${OURS}/invitations`)).toMatchObject([
      { data: { role, toPartner: true } },
    ]);
  });
});

test('a refused change is kept with its cause, until the user discards it', async () => {
  const outbox = [
    { id: 'change-1', key: LEAVE_KEY, from: null, to: leave, seen: 1, stuck: 'full' },
  ];
  const events = [{ ...leave, id: leaveId, soldierId: 'a' }];
  const { store } = await open('/changes', holding([aSpace({ outbox })], { events }));
  expect(screen.getByTestId('question')).toHaveTextContent(/Corporal leave.*There is no room/);
  await press('Discard');
  expect([screen.queryByTestId('question'), store.getState().events]).toEqual([null, []]);
});

test('family sees who changed his dates, and can neither put that back nor invite', async () => {
  const space = aSpace({}, { role: 'family', others: [HIM] });
  const after = space.records.soldier;
  const before = { ...after, dischargeOverride: '2025-09-10' };
  const items = [{ id: '1', key: 'soldier', at: '2025-05-05T00:00Z', by: HIM, before, after }];
  await open('/together', holding([space]), { [`GET /spaces/${OURS}/changes`]: { items } });
  expect(screen.queryByRole('button', { name: /Invite|Remove/ })).toBeNull();
  await press(/Recent changes/);
  expect(screen.getByTestId('change')).toHaveTextContent(/2025.09.10 → 2025.09.03.*Minjun/);
  expect(screen.queryByRole('button', { name: /Put back/ })).toBeNull();
});

test('whoever stops sharing keeps a private copy', async () => {
  const { store } = await open('/together', holding([aSpace({}, { others: [HIM] })]));
  await press('Stop sharing these dates');
  await press('Stop sharing');
  sees('You stopped sharing these dates');
  expect(store.getState()).toMatchObject({ ...withSoldier(), spaces: { list: [] } });
});

test('fault: deleting a soldier while signed out says that his link is still open', async () => {
  const { store } = await renderApp(ROUTES, {
    url: '/profile',
    saved: holding([aSpace(OPEN_LINK)]),
  });
  await press('Delete 민준');
  sees(/Until then a family link stays open/);
  await press('Delete');
  expect(store.getState().spaces.partings).toMatchObject([{ id: OURS, told: false }]);
  sees(/Erase now and they never will/);
  expect(screen.getByRole('button', { name: /^Erase/ })).toBeOnTheScreen();
});

test('under another account, his dates can be kept but not shared', async () => {
  const { store } = await open('/together', holding([aSpace({ uid: 'someone else' })]));
  expect(screen.queryByRole('button', { name: /Invite|Family link/ })).toBeNull();
  await press('Make it my own copy');
  await press('Make it my own copy');
  expect(store.getState().spaces).toMatchObject({ list: [], partings: [] });
});

test('a used invitation and a partner’s code are each named', async () => {
  await open('/join?code=K7M2QX9PRT', holding([aSpace()]), {
    'GET /invitations/K7M2QX9PRT': refused('unknownInvitation'),
  });
  sees(/wrong or used/);
  sees('Go to Home');
  type('The link or code you were sent', 'K7M2QX');
  await settle();
  sees(/goes under More › Account/);
});

test('an account that holds no dates says how to bring them', async () => {
  await open('/returning', {});
  sees('This account holds no dates');
});

test.each([
  ['a partner with no soldier starts on a warm theme', 'partner', {}, 'blossom'],
  ['a partner who has used the app keeps her theme', 'partner', withSoldier(), 'notebook'],
  ['family starts on the plain theme', 'family', {}, 'notebook'],
])('on joining, %s', async (_, role, saved, themeId) => {
  const code = 'K7M2QX9PRT';
  const { store } = await open(`/join?code=${code}`, saved, {
    [`GET /invitations/${code}`]: { code, role, inviterName: 'Dad', soldierName: 'Minjun' },
    [`POST /invitations/${code}/accept`]: { id: THEIRS, admitted: false },
  });
  sees('Dad invites you to share Minjun’s dates');
  await press('Join');
  expect(store.getState().appearance.themeId).toBe(themeId);
});

test('a member who cannot invite family is told whom to ask', async () => {
  await open('/together', holding([aSpace({}, { others: [HIM] })]));
  sees('Ask Minjun, the owner, to invite family.');
});
