import { fakeNetwork } from '../fakes/network';
import { fakeSession } from '../fakes/session';
import { withSoldier } from './soldiers';

export function aMember(own = {}) {
  return {
    uid: '11111111-1111-4111-8111-111111111111',
    displayName: 'Seoyeon',
    email: 'seoyeon@example.com',
    points: 0,
    partnerUid: null,
    linkCode: 'K7M2QX',
    termsAccepted: true,
    operator: false,
    suspended: false,
    ...own,
  };
}

export const aPage = (items, nextCursor = null) => ({ items, nextCursor });

/** Options for `renderApp`: a signed-in member, and a server that answers from `routes`. */
export function signedIn(routes = {}, member = {}, saved = withSoldier()) {
  const me = aMember(member);
  return {
    saved: { ...saved, account: { me } },
    device: { session: fakeSession('token'), network: fakeNetwork({ 'GET /me': me, ...routes }) },
  };
}
