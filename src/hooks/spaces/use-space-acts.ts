/** What a member does to a space's people and link. Whatever cannot be undone asks first. */
import { notify } from '@/hooks/notify';
import { useConfirm } from '@/hooks/use-confirm';
import { useSend } from '@/hooks/use-online';
import { useSave } from '@/hooks/use-save';
import { useWords } from '@/hooks/use-words';
import { type Applicant, linkedHalf } from '@/lib/spaces/roster';
import type { Space } from '@/lib/spaces/state';
import { togetherWords } from '@/locales/together';
import { copiesKept, spaceLeft } from '@/stores/spaces/stop-sharing';

import { useSpaceCalls } from './use-space-calls';

interface SpaceActs {
  admit(applicant: Applicant): Promise<unknown>;
  decline(applicant: Applicant): Promise<unknown>;
  remove(member: Applicant): Promise<unknown>;
  revokeLink(): Promise<unknown>;
  quit(): Promise<unknown>;
  keepAsOwn(): Promise<unknown>;
}

export function useSpaceActs(space: Space): SpaceActs {
  const t = useWords(togetherWords);
  const calls = useSpaceCalls();
  const confirm = useConfirm();
  const save = useSave();
  const send = useSend();
  const { id, roster } = space;

  const agrees = (act: 'remove' | 'revoke' | 'quit' | 'own', message: string, name = '') =>
    confirm({ title: t(`${act}.title`, { name }), message, confirm: t(act), destructive: true });
  const decline = ({ uid }: Applicant): Promise<unknown> => send(calls.remove(id, uid));

  return {
    admit: ({ uid }) => send(calls.admit(id, uid)),
    decline,

    async remove(member) {
      const message = t(
        linkedHalf(space)?.uid === member.uid ? 'remove.partner' : 'remove.message'
      );
      if (await agrees('remove', message, member.displayName)) await decline(member);
    },

    async revokeLink() {
      if (!(await agrees('revoke', t('revoke.message')))) return;
      if (await send(calls.revokeLink(id))) notify(t('revoked'));
    },

    async quit() {
      const message = t(roster.members.length > 1 ? 'quit.message' : 'quit.last');
      if (await agrees('quit', message)) await save(spaceLeft(id));
    },

    keepAsOwn: async () => (await agrees('own', t('own.message'))) && save(copiesKept(space.uid)),
  };
}
