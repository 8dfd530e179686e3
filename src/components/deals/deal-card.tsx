import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ServerImage } from '@/components/online/server-image';
import { Icon } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { notifyError } from '@/hooks/notify';
import { useDevice } from '@/hooks/use-device';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { daysLeftOf, type Deal, DEAL_PICTURE_RATIO, lastDayOf, siteOf } from '@/lib/api/deals';
import { formatDotted } from '@/lib/dates/format';
import { dealWords } from '@/locales/deals';

const CLOSING_DAYS = 3;

function DaysLeft({ deal }: { deal: Deal }): ReactNode {
  const t = useWords(dealWords);
  const count = daysLeftOf(deal, useToday());
  if (count < 0) return <Tag label={t('ended')} />;
  return (
    <Tag
      tone={count <= CLOSING_DAYS ? 'love' : 'accent'}
      label={count === 0 ? t('lastDay') : t('daysLeft', { count })}
    />
  );
}

/** A deal with its picture, how long it runs, and the site that a tap opens. */
export function DealCard({ deal }: { deal: Deal }): ReactNode {
  const t = useWords(dealWords);
  const { links } = useDevice();

  async function open(): Promise<void> {
    if (!(await links.openPage(deal.url))) notifyError(t('notOpened'));
  }

  return (
    <Tap role="link" onPress={open} className="grow">
      <View aria-hidden>
        <ServerImage path={deal.imageUrl} ratio={DEAL_PICTURE_RATIO} label={deal.title} />
      </View>
      <View className="gap-1.5 px-4 py-3">
        <Txt kind="prose">{deal.title}</Txt>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <DaysLeft deal={deal} />
          <Txt kind="caption" className="grow">
            {t('until', { day: formatDotted(lastDayOf(deal)) })}
          </Txt>
          <View className="max-w-full flex-row items-center gap-1">
            <Txt kind="caption" className="min-w-0 shrink">
              {siteOf(deal)}
            </Txt>
            <Icon name="open-outline" size={14} tone="faint" />
          </View>
        </View>
      </View>
    </Tap>
  );
}
