/** The calls that open a space to someone, or take that back. Each tells the user of a failure. */
import { useSend } from '@/hooks/use-online';
import type { Role } from '@/lib/spaces/roster';

import { useSpaceCalls } from './use-space-calls';

interface Openings {
  invite(spaceId: string, role: Role, toPartner: boolean): Promise<unknown>;
  openLink(spaceId: string): Promise<unknown>;
  withdrawInvitation(code: string): Promise<unknown>;
  withdrawRequest(spaceId: string, uid: string): Promise<unknown>;
}

export function useOpenings(): Openings {
  const calls = useSpaceCalls();
  const send = useSend();
  return {
    invite: (spaceId, role, toPartner) => send(calls.invite(spaceId, role, toPartner)),
    openLink: (spaceId) => send(calls.openLink(spaceId)),
    withdrawInvitation: (code) => send(calls.withdrawInvitation(code)),
    withdrawRequest: (spaceId, uid) => send(calls.remove(spaceId, uid)),
  };
}
