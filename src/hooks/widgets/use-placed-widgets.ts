import { useEffect, useEffectEvent, useState } from 'react';

import { onReturn } from '@/hooks/on-return';
import { useDevice } from '@/hooks/use-device';
import { useSave } from '@/hooks/use-save';
import type { WidgetStyle } from '@/lib/widgets/styles';
import { placedWidgetGiven } from '@/stores/slices/placed-widgets';

interface PlacedWidgets {
  ids: string[];
  give: (id: string, soldierId: string) => unknown;
}

/** A style's widgets on an Android home screen. One that is placed during his setup becomes his. */
export function usePlacedWidgets(style: WidgetStyle, soldierId: string): PlacedWidgets {
  const { homeWidgets } = useDevice();
  const save = useSave();
  const [ids, setIds] = useState<string[]>([]);
  const give = (id: string, to: string): unknown => save(placedWidgetGiven({ id, soldierId: to }));
  const adopt = useEffectEvent((id: string) => give(id, soldierId));

  useEffect(() => {
    let known: string[] | undefined;
    let wanted = true;
    async function look(): Promise<void> {
      const placed = await homeWidgets?.placedIds?.(style).catch(() => undefined);
      if (!placed || !wanted) return;
      for (const id of placed) if (known && !known.includes(id)) adopt(id);
      setIds((known = placed));
    }
    void look();
    const stop = onReturn(look);
    return () => {
      wanted = false;
      stop();
    };
  }, [homeWidgets, style]);

  return { ids, give };
}
