/** Beside the map while a pin is placed: how to do it, a jump to a town, and the ways out. */
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Select } from '@/components/ui/select';
import { Txt } from '@/components/ui/txt';
import { useIsDesktop } from '@/hooks/use-look';
import { useLanguage, useWords } from '@/hooks/use-words';
import type { Point } from '@/lib/map/point';
import { TOWNS } from '@/lib/map/towns';
import { commonWords } from '@/locales/common';
import { mapWords } from '@/locales/map';

interface PlacingPanelProps {
  question: string;
  onJump: (point: Point) => void;
  onPlace: () => unknown;
  onCancel: () => void;
  /** Absent until the pin exists. */
  onRemove?: () => unknown;
}

export function PlacingPanel({
  question,
  onJump,
  onPlace,
  onCancel,
  onRemove,
}: PlacingPanelProps): ReactNode {
  const t = useWords(mapWords);
  const common = useWords(commonWords);
  const language = useLanguage();
  const desktop = useIsDesktop();
  const [chosen, setChosen] = useState('');
  const towns = TOWNS.map((town) => ({ value: town.en, label: town[language] })).sort(
    (one, other) => (one.label < other.label ? -1 : 1)
  );

  function jump(name: string): void {
    setChosen(name);
    const town = TOWNS.find(({ en }) => en === name);
    if (town) onJump(town);
  }

  return (
    <Card accent>
      <View className="gap-1">
        <View className="flex-row items-center">
          <Txt kind="heading" role="heading" aria-level={2} className="min-w-0 flex-1">
            {question}
          </Txt>
          {onRemove && (
            <View className="-my-2 -mr-2">
              <IconButton
                icon="trash-outline"
                tone="danger"
                label={t('remove')}
                onPress={onRemove}
              />
            </View>
          )}
        </View>
        <Txt kind="caption">{desktop ? `${t('how')} ${t('howByKeys')}` : t('how')}</Txt>
      </View>
      <Select
        label={t('town')}
        options={[{ value: '', label: t('chooseTown') }, ...towns]}
        value={chosen}
        onChange={jump}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button className="grow" label={common('cancel')} onPress={onCancel} />
        <Button className="grow" kind="main" label={t('placeHere')} onPress={onPlace} />
      </View>
    </Card>
  );
}
