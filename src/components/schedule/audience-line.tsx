/** Who will see an event, beside the button that saves it. Nothing for a soldier in no space. */
import type { ReactNode } from 'react';

import { AUDIENCE_ICONS } from '@/components/spaces/sharing-mark';
import { useAudiences } from '@/hooks/spaces/use-space';
import { useWords } from '@/hooks/use-words';
import type { EventType } from '@/lib/schedule/event';
import type { Audience } from '@/lib/spaces/audience';
import { isOnLink } from '@/lib/spaces/fields';
import { eventWords } from '@/locales/event';

import { SaveNote } from './save-note';

interface AudienceLineProps {
  soldierId: string;
  type: EventType;
  /** Left out, it is the one that a new event of this type starts with. */
  audience?: Audience;
  /** Says what is seen, where no form stands above. */
  lead?: string;
}

export function AudienceLine({ soldierId, type, lead, ...given }: AudienceLineProps): ReactNode {
  const t = useWords(eventWords);
  const { choices, usual, hasLink } = useAudiences(soldierId);
  const { audience = usual(type) } = given;
  if (!choices.length) return null;
  const widest = hasLink && isOnLink({ type, audience }) ? 'link' : audience;
  const seenBy = t(`seenBy.${widest}`);
  return <SaveNote icon={AUDIENCE_ICONS[audience]} text={lead ? `${lead} ${seenBy}` : seenBy} />;
}
