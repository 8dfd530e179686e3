/** The calls that change who is in a space. What they change comes back by the sync that follows. */
import type { Replies } from '@/lib/api/replies';
import type { Invitation, Joining } from '@/lib/api/spaces';
import type { Role } from '@/lib/spaces/roster';

import { type ApiRequest, type ApiServices, callApi, type Outcome } from '../api/call';
import { syncSpaces } from '../jobs/space-sync';
import { signedOut } from '../slices/account';
import type { AppStore } from '../store';

type Done = Promise<Outcome<null>>;

export interface SpaceCalls {
  sync(): Done;
  invite(spaceId: string, role: Role, toPartner?: boolean): Promise<Outcome<Invitation>>;
  /** Also declines an offer. */
  withdrawInvitation(code: string): Done;
  accept(code: string): Promise<Outcome<Joining>>;
  admit(spaceId: string, uid: string): Done;
  /** Also declines a request, or withdraws one's own. */
  remove(spaceId: string, uid: string): Done;
  openLink(spaceId: string): Done;
  revokeLink(spaceId: string): Done;
  merge(ownSpaceId: string, into: string, keepLink: boolean): Done;
}

export function spaceCalls(store: AppStore, services: ApiServices): SpaceCalls {
  async function sync(): Done {
    const error = await syncSpaces(store, services);
    return error ? { error } : { data: null };
  }

  /** Edits go first, so that nobody is let in to see what the user has just made private. */
  async function call<Name extends keyof Replies>(
    name: Name,
    params: Record<string, string>,
    data?: object
  ): Promise<Outcome<Replies[Name]>> {
    const [method, path] = name.split(' ') as [ApiRequest['method'], string];
    const { error } = await sync();
    if (error && method !== 'DELETE') return { error };
    const url = path.replace(/:(\w+)/g, (_, param: string) => encodeURIComponent(params[param]!));
    const outcome = await callApi(services, { method, url, data }, () =>
      store.dispatch(signedOut())
    );
    await sync();
    return outcome as Outcome<Replies[Name]>;
  }

  return {
    sync,
    invite: (id, role, toPartner) =>
      call('POST /spaces/:id/invitations', { id }, { role, toPartner }),
    withdrawInvitation: (code) => call('DELETE /invitations/:code', { code }),
    accept: (code) => call('POST /invitations/:code/accept', { code }),
    admit: (id, uid) => call('PUT /spaces/:id/members/:uid', { id, uid }),
    remove: (id, uid) => call('DELETE /spaces/:id/members/:uid', { id, uid }),
    openLink: (id) => call('PUT /spaces/:id/link', { id }),
    revokeLink: (id) => call('DELETE /spaces/:id/link', { id }),
    merge: (id, into, keepLink) => call('POST /spaces/:id/merge', { id }, { into, keepLink }),
  };
}
