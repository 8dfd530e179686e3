/** Who sees an event. A soldier who is in no space has nothing to choose. */
import type { ReactNode } from 'react';

import { Choices } from '@/components/ui/choices';
import { Field } from '@/components/ui/field';
import { Txt } from '@/components/ui/txt';
import { useAudiences, useSpace } from '@/hooks/spaces/use-space';
import { useWords } from '@/hooks/use-words';
import type { EventType } from '@/lib/schedule/event';
import type { Audience, Authorship } from '@/lib/spaces/audience';
import { isOnLink } from '@/lib/spaces/fields';
import { linkedHalf } from '@/lib/spaces/roster';
import { audienceWords } from '@/locales/audience';

interface AudienceFieldProps {
  soldierId: string;
  /** The stored event. A new one has none. */
  event?: Authorship;
  type: EventType;
  value: Audience;
  onChange: (audience: Audience) => void;
}

export function AudienceField(props: AudienceFieldProps): ReactNode {
  const { soldierId, event, type, value, onChange } = props;
  const t = useWords(audienceWords);
  const space = useSpace(soldierId);
  const { choices, locked, authorName, hasLink } = useAudiences(soldierId, event);
  if (!space) return null;

  if (locked) {
    const hint = authorName ? t('locked', { name: authorName }) : t('authorGone');
    return (
      <Field label={t('label')} hint={hint}>
        <Txt kind="strong">{t(value)}</Txt>
      </Field>
    );
  }

  const half = linkedHalf(space);
  const onLink = isOnLink({ type, audience: 'family' }) ? 'family.link' : 'family.offLink';
  const hints = {
    self: t('self.hint'),
    couple: half ? t('couple.hint', { name: half.displayName }) : t('couple.waiting'),
    family: t(hasLink ? onLink : 'family.hint'),
  };
  return (
    <Field label={t('label')} hint={hints[value]}>
      <Choices
        fill
        label={t('label')}
        options={choices.map((audience) => ({ value: audience, label: t(audience) }))}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
