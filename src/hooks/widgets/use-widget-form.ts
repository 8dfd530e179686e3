/** The widget on the setup screen. Edits to any soldier's widgets are kept, and saved together. */
import { useState } from 'react';

import { notifyError } from '@/hooks/notify';
import { useDiscardGuard } from '@/hooks/use-form';
import { useSave } from '@/hooks/use-save';
import { useSoldier } from '@/hooks/use-soldier';
import { useAppSelector } from '@/hooks/use-store';
import { useToday } from '@/hooks/use-today';
import { useProblemText } from '@/hooks/use-words';
import { changedFields } from '@/lib/saved/changed-fields';
import type { Soldier } from '@/lib/service/soldier';
import type { WidgetSource } from '@/lib/widgets/draw';
import {
  type Edited,
  fieldsOf,
  type TypedField,
  type WidgetFields,
  withFields,
} from '@/lib/widgets/form';
import { setupOf, stylesFor, type WidgetSetup, withSetups } from '@/lib/widgets/setup';
import { slotOf } from '@/lib/widgets/slots';
import type { WidgetStyle } from '@/lib/widgets/styles';
import { widgetWords } from '@/locales/widgets';
import { selectSoldiers } from '@/stores/slices/soldiers';
import { widgetSaved } from '@/stores/slices/widgets';
import type { AppState } from '@/stores/store';

import { useWidgetSource } from './use-widget-source';

interface Choice {
  soldier: Soldier;
  style: WidgetStyle;
}

interface Draft extends Choice {
  edits: Partial<WidgetFields>;
}

export interface WidgetForm extends Choice {
  /** With every valid edit, for the previews. */
  source: WidgetSource;
  setup: WidgetSetup;
  slot: number | undefined;
  choose: (choice: Partial<Choice>) => void;
  change: (edits: Partial<WidgetFields>) => void;
  /** To spread on a text field. */
  typed: (name: TypedField) => {
    value: string;
    error?: string;
    onChange: (text: string) => void;
    onBlur: () => void;
  };
  /** Answers whether all was stored. A widget with a mistake is brought on screen instead. */
  save: () => Promise<boolean>;
}

export function useWidgetForm(): WidgetForm {
  const onScreen = useSoldier().soldier;
  const soldiers = useAppSelector(selectSoldiers);
  const saved = useAppSelector((state) => state.widgets);
  const today = useToday();
  const store = useSave();
  const problemText = useProblemText(widgetWords);
  const [choice, setChoice] = useState({
    soldier: onScreen,
    style: stylesFor(onScreen.version)[0]!,
  });
  const [drafts, setDrafts] = useState<Draft[]>([]);
  // Half-typed text is not refused until the user leaves its field or saves.
  const [judged, setJudged] = useState<string[]>([]);
  useDiscardGuard(drafts.some(({ edits }) => Object.keys(edits).length > 0));

  const { style } = choice;
  const soldier = soldiers.find(({ id }) => id === choice.soldier.id) ?? onScreen;
  const isShown = (draft: Draft): boolean =>
    draft.style === style && draft.soldier.id === soldier.id;
  const shown = drafts.find(isShown) ?? { soldier, style, edits: {} };
  const others = drafts.filter(
    (draft) => !isShown(draft) && soldiers.some(({ id }) => id === draft.soldier.id)
  );
  const all = [shown, ...others];
  const edited = (draft: Draft, over: readonly WidgetSetup[] = saved): Edited =>
    withFields(setupOf(draft.style, draft.soldier, over), draft.edits, today);

  const { setup, problems } = edited(shown);
  const opened = fieldsOf(setupOf(style, soldier, saved));
  const fields = { ...opened, ...shown.edits };
  const { source } = useWidgetSource([...all.map((draft) => edited(draft).setup), ...saved]);

  function change(edits: Partial<WidgetFields>): void {
    setDrafts([{ ...shown, edits: changedFields(opened, { ...fields, ...edits }) }, ...others]);
    setJudged(judged.filter((name) => !(name in edits)));
  }

  /** Each takes its number in turn, so that no two take the same. */
  function numbered(latest: AppState): WidgetSetup[] {
    return all.reduce<WidgetSetup[]>((done, draft) => {
      const taken = { soldiers: selectSoldiers(latest), setups: withSetups(latest.widgets, done) };
      return [
        ...done,
        {
          ...edited(draft, latest.widgets).setup,
          slot: slotOf(draft.style, draft.soldier.id, taken),
        },
      ];
    }, []);
  }

  async function save(): Promise<boolean> {
    for (const draft of all) {
      const mistakes = edited(draft).problems;
      const text = problemText(Object.values(mistakes)[0]);
      if (!text) continue;
      setChoice(draft);
      setJudged(Object.keys(mistakes));
      notifyError(text);
      return false;
    }
    const { ok } = await store((latest) => numbered(latest).map((each) => widgetSaved(each)));
    if (ok) setDrafts((now) => now.filter((draft) => !drafts.includes(draft)));
    return ok;
  }

  return {
    soldier,
    style,
    source,
    setup,
    slot: slotOf(style, soldier.id, { soldiers, setups: saved }),
    choose(next) {
      setChoice({ soldier, style, ...next });
      setJudged([]);
    },
    change,
    typed: (name) => ({
      value: fields[name],
      error: judged.includes(name) ? problemText(problems[name]) : undefined,
      onChange: (text) => change({ [name]: text }),
      onBlur: () => setJudged((names) => [...names, name]),
    }),
    save,
  };
}
