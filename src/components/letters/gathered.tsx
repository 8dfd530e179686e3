/** On Home: the letters, cheers and changed dates that have come since the user last looked. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useUnread } from '@/hooks/letters/use-unread';
import { useMatters } from '@/hooks/spaces/use-matters';
import { useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import { pushWords } from '@/locales/push';
import { selectConversations } from '@/stores/slices/letters';

/** `children` is the notice about shared dates, whose place this takes when both say the same. */
export function Gathered({ children }: { children: ReactNode }): ReactNode {
  const t = useWords(pushWords);
  const { letters, cheers } = useUnread();
  const conversations = useAppSelector(selectConversations);
  const { matters, open } = useMatters();
  const news = matters.find(({ kind }) => kind === 'news');
  if (!letters && !cheers) return children;

  const read = (what: 'unreadLetters' | 'unreadCheers'): void =>
    router.push(`/letters?with=${conversations.find((each) => each[what])?.id ?? ''}`);
  const piles = [
    { kind: 'letters', icon: 'mail-unread', count: letters, go: () => read('unreadLetters') },
    { kind: 'cheers', icon: 'heart', count: cheers, go: () => read('unreadCheers') },
    { kind: 'dates', icon: 'calendar', count: news?.count ?? 0, go: () => news && open(news) },
  ] as const;

  return (
    <>
      {(!news || matters[0] !== news) && children}
      <View
        role="group"
        aria-label={t('gathered')}
        testID="gathered"
        className="flex-row flex-wrap border border-love bg-card">
        {piles
          .filter(({ count }) => count)
          .map(({ kind, icon, count, go }) => (
            <Tap
              key={kind}
              onPress={go}
              className="min-h-11 max-w-full grow flex-row items-center justify-center gap-1.5 px-2">
              <Icon name={icon} size={16} tone="love" />
              <Txt kind="label" tone="text" className="shrink">
                {t(`gathered.${kind}`, { count })}
              </Txt>
            </Tap>
          ))}
      </View>
    </>
  );
}
