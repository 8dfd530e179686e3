/** One line on Home, while something about the shared dates needs the user. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/icon';
import { Notice } from '@/components/ui/states';
import { useMatters } from '@/hooks/spaces/use-matters';
import { useUnsent } from '@/hooks/spaces/use-space';
import { useSoldier } from '@/hooks/use-soldier';
import { useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import type { Matter } from '@/lib/spaces/matters';
import { noticeWords } from '@/locales/together-notice';
import { selectFollowEnded } from '@/stores/slices/family';

const ICONS: Record<Matter['kind'], IconName> = {
  questions: 'git-compare-outline',
  arrived: 'people-outline',
  request: 'person-add-outline',
  offer: 'mail-outline',
  parted: 'unlink-outline',
  news: 'time-outline',
  signedOut: 'cloud-offline-outline',
};

export function MatterNotice({ matter }: { matter: Matter }): ReactNode {
  const t = useWords(noticeWords);
  const { open } = useMatters();
  const { kind, name = '', count = 1 } = matter;
  return (
    <Notice
      kind={kind === 'news' ? 'info' : 'warning'}
      icon={ICONS[kind]}
      text={t(kind === 'news' && !name ? 'moreNews' : kind, { name, count })}
      action={{ label: t('open'), onPress: () => open(matter) }}
    />
  );
}

export function TogetherNotice(): ReactNode {
  const t = useWords(noticeWords);
  const { soldier } = useSoldier();
  const linkEnded = useAppSelector((state) => selectFollowEnded(state, soldier));
  const unsent = useUnsent(soldier);
  // That a copy is now private is said only over that copy.
  const matter = useMatters().matters.find(
    ({ kind, soldierId }) => kind !== 'parted' || soldierId === soldier.id
  );
  if (matter) return <MatterNotice matter={matter} />;
  if (unsent === 'offline' || unsent === 'unreachable')
    return <Notice icon="cloud-offline-outline" text={t(unsent)} />;
  if (!linkEnded) return null;
  return (
    <Notice
      kind="warning"
      icon="unlink-outline"
      text={t('linkEnded')}
      action={{ label: t('open'), onPress: () => router.push('/profile') }}
    />
  );
}
