/** The camera on Home. It shows the calculator without its controls, and saves what it shows. */
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';

import { ChosenScene } from '@/components/themes/home-scene';
import { Button, IconButton } from '@/components/ui/button';
import { Aside } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { Txt } from '@/components/ui/txt';
import { useCapture } from '@/hooks/capture/use-capture';
import { openCard } from '@/hooks/cards/open-card';
import { useThemeId } from '@/hooks/use-look';
import { useSoldier } from '@/hooks/use-soldier';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { formatDotted } from '@/lib/dates/format';
import { commonWords } from '@/locales/common';
import { pictureWords } from '@/locales/pictures';
import { themeWords } from '@/locales/themes';

import { ExportResult } from './export-result';

interface CaptureProps {
  title: string;
  quote: string;
  /** The calculator, without its controls. */
  children: ReactNode;
}

function Capture({ title, quote, children }: CaptureProps): ReactNode {
  const common = useWords(commonWords);
  const today = useToday();
  const view = useRef<View>(null);
  const { plan } = useSoldier();
  const [ready, setReady] = useState(useThemeId() !== 'photo');
  const picture = useCapture(view, `majung-${today}.png`, ready);

  return (
    <>
      <ExportResult {...picture} />
      <View ref={view} collapsable={false} testID="capture" className="-mx-4 gap-3 bg-page p-4">
        <View>
          <Txt kind="label">
            {common('appName')} · {formatDotted(today)}
          </Txt>
          <Txt kind="heading">{title}</Txt>
        </View>
        <ChosenScene plan={plan} today={today} onPhotoSettled={() => setReady(true)} />
        {children}
        <Aside>{quote}</Aside>
      </View>
    </>
  );
}

export function CaptureButton(props: CaptureProps): ReactNode {
  const t = useWords(pictureWords);
  const themes = useWords(themeWords);
  const [open, setOpen] = useState(false);

  function makeCard(): void {
    setOpen(false);
    openCard();
  }

  return (
    <>
      <IconButton icon="camera-outline" label={t('capture')} onPress={() => setOpen(true)} />
      {open && (
        <Dialog title={t('capture.title')} onClose={() => setOpen(false)}>
          <Capture {...props} />
          <Button icon="images-outline" label={themes('card.make')} onPress={makeCard} />
        </Dialog>
      )}
    </>
  );
}
