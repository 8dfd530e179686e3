/** An entry in a list. An event is deleted by a swipe, the Delete key or a screen reader's action. */
import { type ReactNode, useState } from 'react';
import { Animated, Platform, View } from 'react-native';

import type { Motion } from '@/components/ui/gesture';
import { GestureArea } from '@/components/ui/gesture-area';
import { Icon } from '@/components/ui/icon';
import { Txt } from '@/components/ui/txt';
import { useDeleteEvent } from '@/hooks/schedule/use-delete-event';
import { useCanEdit } from '@/hooks/spaces/use-space';
import { useWords } from '@/hooks/use-words';
import { isEvent } from '@/lib/schedule/entry';
import type { Occurrence } from '@/lib/schedule/occurrences';
import { commonWords } from '@/locales/common';
import type { WriteResult } from '@/stores/storage/status';

import { type EntryProps, EntryRow } from './entry-row';

const DELETES_AT = 112;
const inBrowser = Platform.OS === 'web';

function EventRow({ entry, ...row }: EntryProps & { entry: Occurrence }): ReactNode {
  const t = useWords(commonWords);
  const deleteEvent = useDeleteEvent();
  const [shift] = useState(() => new Animated.Value(0));
  const [swipe, setSwipe] = useState<'near' | 'far'>();
  const remove = (): Promise<WriteResult> => deleteEvent(entry);

  function follow({ dx }: Motion): void {
    shift.setValue(Math.min(dx, 0));
    setSwipe(dx < -DELETES_AT ? 'far' : 'near');
  }

  async function release({ dx }: Motion): Promise<void> {
    if (dx < -DELETES_AT) await remove();
    const back = { toValue: 0, duration: 140, useNativeDriver: !inBrowser };
    Animated.timing(shift, back).start(() => setSwipe(undefined));
  }

  const deleteKey = inBrowser && {
    'aria-keyshortcuts': 'Delete',
    onKeyUp: ({ key }: KeyboardEvent) => ['Delete', 'Backspace'].includes(key) && remove(),
  };

  return (
    <GestureArea
      sideways
      testID={`swipe:${entry.id}`}
      onMove={follow}
      onEnd={release}
      className="overflow-hidden">
      {swipe && (
        <View
          aria-hidden
          className={`absolute inset-0 flex-row items-center justify-end gap-1.5 px-5 ${swipe === 'far' ? 'bg-danger' : 'bg-faint'}`}>
          <Icon name="trash-outline" tone="card" />
          <Txt kind="strong" tone="card">
            {t('delete')}
          </Txt>
        </View>
      )}
      <Animated.View style={{ transform: [{ translateX: shift }] }}>
        <View className="bg-card">
          <EntryRow
            {...row}
            {...deleteKey}
            entry={entry}
            note={entry.memo}
            // A mouse that lets go after a swipe also clicks.
            disabled={swipe !== undefined}
            accessibilityActions={[{ name: 'delete', label: t('delete') }]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'delete' && remove()
            }
          />
        </View>
      </Animated.View>
    </GestureArea>
  );
}

export function ListRow({ entry, ...row }: EntryProps): ReactNode {
  const canEdit = useCanEdit(row.serving.soldier);
  // The key keeps a recycled row from carrying one event's swipe over to the next.
  return isEvent(entry) && canEdit(entry) ? (
    <EventRow key={entry.id} entry={entry} {...row} />
  ) : (
    <EntryRow entry={entry} {...row} />
  );
}
