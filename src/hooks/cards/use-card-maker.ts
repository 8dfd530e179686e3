/** The choices that make a card. None is stored, and a photo chosen here leaves Home's alone. */
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useLookBack } from '@/hooks/home/use-look-back';
import { useCrop } from '@/hooks/pictures/use-crop';
import { useEvents } from '@/hooks/schedule/use-events';
import { useMediaUri } from '@/hooks/use-media-uri';
import { useSoldier } from '@/hooks/use-soldier';
import { useAppSelector } from '@/hooks/use-store';
import { useToday } from '@/hooks/use-today';
import { useLanguage } from '@/hooks/use-words';
import type { PhotoBand } from '@/lib/appearance/schema';
import { type CardContent, cardContent, type NumberKind, type Shown } from '@/lib/cards/content';
import type { CardKind, CardShape } from '@/lib/cards/kinds';

interface CardChoices extends Shown {
  kind?: CardKind;
  shape: CardShape;
  number: NumberKind;
  photoName?: string;
  band?: PhotoBand;
}

export interface CardDesign extends CardChoices {
  kind: CardKind;
  content: CardContent;
  photoUri?: string | null;
}

interface CardMaker {
  card: CardDesign;
  /** Those that can be made today. */
  kinds: CardKind[];
  choose: (choices: Partial<CardChoices>) => void;
  chooseKind: (kind: CardKind) => unknown;
  choosePhoto: () => Promise<void>;
}

export function useCardMaker(): CardMaker {
  const asked = useLocalSearchParams<{ kind?: CardKind }>().kind;
  const serving = useSoldier();
  const { backgroundName, backgroundBand } = useAppSelector((state) => state.appearance);
  const [choices, setChoices] = useState<CardChoices>({
    kind: asked,
    shape: '4:5',
    number: 'service',
    name: true,
    dates: true,
    photoName: backgroundName,
    band: backgroundBand,
  });
  const choose: CardMaker['choose'] = (changes) => setChoices((now) => ({ ...now, ...changes }));
  const choosePhoto = useCrop('card', (photoName, band) =>
    choose({ kind: 'photo', photoName, band })
  );
  const photoUri = useMediaUri(choices.photoName);

  const source = {
    ...serving,
    events: useEvents(serving),
    lookBack: useLookBack(),
    today: useToday(),
    language: useLanguage(),
  };
  const content = cardContent(source, { name: choices.name, dates: choices.dates });
  const special = (['occasion', 'lookBack'] as const).filter((each) => content[each]);
  const kinds: CardKind[] = [...special, 'photo', 'number', 'grid'];
  const ready = kinds.filter((each) => each !== 'photo' || photoUri !== null);
  const kind = ready.find((each) => each === choices.kind) ?? ready[0]!;

  return {
    card: { ...choices, kind, content, photoUri },
    kinds,
    choose,
    chooseKind: (next) => (ready.includes(next) ? choose({ kind: next }) : choosePhoto()),
    choosePhoto,
  };
}
