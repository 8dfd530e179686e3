/** On a row: who sees it, who added it, and why an edit to it has not gone out. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Txt } from '@/components/ui/txt';
import type { Tone } from '@/constants/tokens';
import { type Unsent, useAudiences, useUnsent } from '@/hooks/spaces/use-space';
import { useWords } from '@/hooks/use-words';
import type { Grant } from '@/lib/leave/grant';
import type { ScheduleEvent } from '@/lib/schedule/event';
import type { Soldier } from '@/lib/service/soldier';
import type { Audience } from '@/lib/spaces/audience';
import { audienceWords } from '@/locales/audience';

export const AUDIENCE_ICONS: Record<Audience, IconName> = {
  self: 'lock-closed-outline',
  couple: 'heart-outline',
  family: 'people-outline',
};

const UNSENT_ICONS: Partial<Record<Unsent, IconName>> = {
  sending: 'cloud-upload-outline',
  refused: 'alert-circle-outline',
  conflict: 'alert-circle-outline',
};

function Mark({ icon, text, tone }: { icon: IconName; text: string; tone: Tone }): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} size={13} tone={tone} />
      <Txt kind="caption" tone={tone} className="min-w-0 shrink">
        {text}
      </Txt>
    </View>
  );
}

export function UnsentMark({ row }: { row: ScheduleEvent | Grant | Soldier }): ReactNode {
  const t = useWords(audienceWords);
  const unsent = useUnsent(row);
  if (!unsent) return null;
  return (
    <Mark
      icon={UNSENT_ICONS[unsent] ?? 'cloud-offline-outline'}
      tone={unsent === 'sending' ? 'faint' : 'leave'}
      text={t(`unsent.${unsent}`)}
    />
  );
}

export function SharingMark({
  event,
}: {
  event: ScheduleEvent & { seriesId?: string };
}): ReactNode {
  const t = useWords(audienceWords);
  const { choices, authorName } = useAudiences(event.soldierId, event);
  const { audience = 'self', seriesId } = event;
  if (!choices.length) return null;
  return (
    <>
      <Mark
        icon={AUDIENCE_ICONS[audience]}
        tone="faint"
        text={authorName ? `${t(audience)} · ${authorName}` : t(audience)}
      />
      <UnsentMark row={seriesId ? { ...event, id: seriesId } : event} />
    </>
  );
}
