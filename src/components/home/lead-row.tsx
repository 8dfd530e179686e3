/** Today's headline. An occasion is dressed for it, and leads to its card. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { openCard } from '@/hooks/cards/open-card';
import type { HomeDay } from '@/hooks/home/use-home-day';
import { useRoom } from '@/hooks/home/use-room';
import { useLanguage, useWords } from '@/hooks/use-words';
import type { Occasion } from '@/lib/schedule/entry';
import { leadText } from '@/lib/today/describe';
import type { Situation } from '@/lib/today/lead';
import { homeWords } from '@/locales/home';

import { Confetti } from './confetti';

const ICONS: Record<Situation['kind'] | Occasion['type'], IconName> = {
  before: 'bag-handle-outline',
  recruit: 'footsteps-outline',
  exercise: 'compass-outline',
  meeting: 'sunny-outline',
  waiting: 'calendar-outline',
  after: 'ribbon-outline',
  enlistment: 'flag',
  graduation: 'school',
  served: 'footsteps',
  promotion: 'star',
  halfway: 'trail-sign',
  left: 'hourglass',
  birthday: 'gift',
  partnerBirthday: 'gift',
  together: 'heart',
  anniversary: 'heart',
  discharge: 'home',
};

export function LeadRow({ day: { lead, serving, today } }: { day: HomeDay }): ReactNode {
  const t = useWords(homeWords);
  const { headline, detail } = leadText(lead, serving, today, useLanguage());
  const ample = useRoom() === 'ample';
  const festive = lead.kind === 'occasion';
  const kind = festive ? lead.occasions[0].type : lead.kind;
  const card = kind === 'after' ? 'lookBack' : festive && 'occasion';

  return (
    <Tap
      testID="today"
      accessibilityHint={t(card ? 'toCard' : 'toTimeline')}
      onPress={() => (card ? openCard(card) : router.navigate('/timeline'))}
      className={`flex-row items-center gap-3 overflow-hidden px-3.5 ${ample ? 'min-h-20' : 'min-h-14'} ${festive ? 'bg-accent py-2.5' : 'py-1.5'}`}>
      {festive && kind !== 'enlistment' && <Confetti />}
      <Icon name={ICONS[kind]} size={22} tone={festive ? 'card' : 'accent'} />
      <View className="flex-1">
        <Txt
          kind="strong"
          size={ample || festive ? 19 : 17}
          tone={festive ? 'card' : 'text'}
          numberOfLines={3}>
          {headline}
        </Txt>
        <Txt kind="caption" tone={festive ? 'card' : 'faint'}>
          {detail}
        </Txt>
      </View>
      <Icon name="chevron-forward" size={16} tone={festive ? 'card' : 'faint'} />
    </Tap>
  );
}
