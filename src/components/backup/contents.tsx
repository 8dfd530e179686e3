/** What a backup holds, or would hold, part by part. */
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Tag } from '@/components/ui/tag';
import { Txt } from '@/components/ui/txt';
import { useWords } from '@/hooks/use-words';
import type { MediaFile } from '@/lib/backup/file';
import { formatSize, totalSize } from '@/lib/files/bytes';
import { isRecording } from '@/lib/files/media-name';
import { backupWords } from '@/locales/backup';
import { storageWords } from '@/locales/storage';
import { joinOf } from '@/stores/backup/joins';
import { SAVED_SLICES, type SavedState, SLICE_NAMES, type SliceName } from '@/stores/saved-slices';
import type { States } from '@/stores/slice-table';

/** The parts with a line of their own. The rest share the last. */
const ICONS: Partial<Record<SliceName, IconName>> = {
  soldiers: 'person-outline',
  events: 'flag-outline',
  leave: 'ticket-outline',
  calls: 'call-outline',
  cycle: 'water-outline',
  places: 'map-outline',
};
const NAMES_SHOWN = 5;

interface ContentsProps {
  states: States;
  files: readonly MediaFile[];
  /** What the user's choices keep out of the file. */
  without?: { sealed: boolean; recordings: boolean };
}

export function Contents({ states, files, without }: ContentsProps): ReactNode {
  const t = useWords(backupWords);
  const storage = useWords(storageWords);
  const others = SLICE_NAMES.filter((name) => name in states && !ICONS[name]);
  const soldiers = (states as Partial<SavedState>).soldiers?.list ?? [];
  const nicknames = soldiers.slice(0, NAMES_SHOWN).map(({ nickname }) => nickname);
  if (soldiers.length > NAMES_SHOWN) nicknames.push('…');

  const count = (items: readonly unknown[] = []): ReactNode => (
    <Txt kind="strong">{t('count', { count: items.length })}</Txt>
  );

  // A sealed part shows no count, since this screen is not behind the period note's lock.
  const partRow = (name: SliceName): ReactNode => (
    <Row
      key={name}
      testID={`part-${name}`}
      icon={ICONS[name]}
      title={storage(`part.${name}`)}
      detail={name === 'soldiers' ? nicknames.join(', ') : undefined}
      trailing={
        SAVED_SLICES[name].keeping !== 'sealed' ? (
          count(joinOf(name).rows?.(states[name]))
        ) : without?.sealed ? (
          <Tag tone="leave" label={t('needsLock')} />
        ) : (
          <Tag tone="accent" label={t('underLock')} />
        )
      }
    />
  );

  function mediaRow(kind: 'recordings' | 'photos', icon: IconName, leftOut?: boolean): ReactNode {
    const own = files.filter(({ name }) => isRecording(name) === (kind === 'recordings'));
    if (!own.length) return null;
    return (
      <Row
        testID={`part-${kind}`}
        icon={icon}
        title={t(kind)}
        detail={formatSize(totalSize(own))}
        trailing={leftOut ? <Tag tone="leave" label={t('leftOut')} /> : count(own)}
      />
    );
  }

  return (
    <Card ruled>
      {(Object.keys(ICONS) as SliceName[]).filter((name) => name in states).map(partRow)}
      {mediaRow('recordings', 'mic-outline', without?.recordings)}
      {mediaRow('photos', 'image-outline')}
      {others.length > 0 && (
        <Row
          icon="settings-outline"
          title={t('others')}
          detail={others.map((name) => storage(`part.${name}`)).join(', ')}
        />
      )}
    </Card>
  );
}
