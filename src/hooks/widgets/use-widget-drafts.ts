/** The five widgets as the setup screen has changed them, until they are saved together. */
import { useState } from 'react';

import { useDiscardGuard } from '@/hooks/use-form';
import { useMediaUri } from '@/hooks/use-media-uri';
import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/hooks/use-store';
import { useLanguage } from '@/hooks/use-words';
import { sameData } from '@/lib/saved/same-data';
import type { WidgetSource } from '@/lib/widgets/draw';
import { setupOf, type WidgetSetup } from '@/lib/widgets/setup';
import type { WidgetStyle } from '@/lib/widgets/styles';
import { selectSoldiers } from '@/stores/slices/soldiers';
import { selectWidgetPhoto, widgetSaved } from '@/stores/slices/widgets';
import type { WriteResult } from '@/stores/storage/status';

interface WidgetDrafts {
  source: WidgetSource;
  change: (style: WidgetStyle, changes: Partial<WidgetSetup>) => void;
  save: () => Promise<WriteResult>;
}

export function useWidgetDrafts(): WidgetDrafts {
  const soldiers = useAppSelector(selectSoldiers);
  const saved = useAppSelector((state) => state.widgets);
  const language = useLanguage();
  const save = useSave();
  const [drafts, setDrafts] = useState<Partial<Record<WidgetStyle, WidgetSetup>>>({});

  const changed = Object.values(drafts).filter(
    (draft) => !sameData(draft, setupOf(draft.style, saved, soldiers)?.setup)
  );
  // The first setup of a style is the one that counts.
  const setups = [...changed, ...saved];
  const photoUri = useMediaUri(selectWidgetPhoto({ widgets: setups })) ?? undefined;
  useDiscardGuard(changed.length > 0);

  return {
    source: { soldiers, setups, language, photoUri },
    change(style, changes) {
      const current = setupOf(style, setups, soldiers)?.setup;
      if (current) setDrafts((all) => ({ ...all, [style]: { ...current, ...changes } }));
    },
    save: () => save(...changed.map((setup) => widgetSaved(setup))),
  };
}
