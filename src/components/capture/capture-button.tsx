/** The camera on Home. It lays the calculator out as a card, shows it, and saves what it shows. */
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';

import { PhotoSettledContext } from '@/components/themes/grounds';
import { IconButton } from '@/components/ui/button';
import { Aside } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { Txt } from '@/components/ui/txt';
import { useCapture } from '@/hooks/capture/use-capture';
import { useAppSelector } from '@/hooks/use-store';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { formatDotted } from '@/lib/dates/format';
import { commonWords } from '@/locales/common';
import { pictureWords } from '@/locales/pictures';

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
  const hasPhoto = useAppSelector((state) => state.appearance.themeId === 'photo');
  const [ready, setReady] = useState(!hasPhoto);
  const picture = useCapture(view, `majung-${today}.png`, ready);

  return (
    <>
      <ExportResult {...picture} />
      <View
        ref={view}
        collapsable={false}
        testID="capture"
        className="-mx-4 -mb-4 gap-3 bg-page p-4">
        <View>
          <Txt kind="label">
            {common('appName')} · {formatDotted(today)}
          </Txt>
          <Txt kind="heading">{title}</Txt>
        </View>
        <PhotoSettledContext value={() => setReady(true)}>{children}</PhotoSettledContext>
        <Aside>{quote}</Aside>
      </View>
    </>
  );
}

export function CaptureButton(props: CaptureProps): ReactNode {
  const t = useWords(pictureWords);
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="camera-outline" label={t('capture')} onPress={() => setOpen(true)} />
      {open && (
        <Dialog title={t('capture.title')} onClose={() => setOpen(false)}>
          <Capture {...props} />
        </Dialog>
      )}
    </>
  );
}
