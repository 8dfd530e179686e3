/** Lets the user choose a square of the photo that was just picked. */
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Choices } from '@/components/ui/choices';
import { Field } from '@/components/ui/field';
import { Screen } from '@/components/ui/screen';
import { Empty, Notice } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import { type CropJob, useCropJob, useKeepCrop } from '@/hooks/pictures/use-crop';
import { useWords } from '@/hooks/use-words';
import { bandTop, HOME_PHOTO_RATIO } from '@/lib/appearance/photo-band';
import { PHOTO_BANDS, type PhotoBand } from '@/lib/appearance/schema';
import { CARD_PHOTO_RATIOS } from '@/lib/cards/kinds';
import { centred } from '@/lib/pictures/framing';
import type { CropPurpose } from '@/lib/pictures/purposes';
import { cropWords } from '@/locales/crop';
import { pictureWords } from '@/locales/pictures';

import { CropFrame } from './crop-frame';

/** The widest frame of each photo that is not always shown whole. */
const BAND_RATIOS: Partial<Record<CropPurpose, number>> = {
  background: HOME_PHOTO_RATIO,
  card: CARD_PHOTO_RATIOS['1:1'],
};

/** Dims what that frame leaves out. */
function BandMask({ ratio, band }: { ratio: number; band: PhotoBand }): ReactNode {
  return (
    <View className="absolute inset-0">
      <View className="bg-black/50" style={{ height: `${100 * bandTop(ratio, band)}%` }} />
      <View className="border-2 border-white" style={{ height: `${100 / ratio}%` }} />
      <View className="flex-1 bg-black/50" />
    </View>
  );
}

function Cropping({ job }: { job: CropJob }): ReactNode {
  const t = useWords(cropWords);
  const pictures = useWords(pictureWords);
  const [framing, setFraming] = useState(() => centred(job.picture));
  const [band, setBand] = useState<PhotoBand>('middle');
  const { keep, failed } = useKeepCrop(job);
  const ratio = BAND_RATIOS[job.purpose];

  return (
    <Screen
      title={t(job.purpose)}
      footer={
        <>
          {failed && <Notice kind="error" text={pictures('saveFailed')} />}
          <Button kind="main" label={pictures('crop.use')} onPress={() => keep(framing, band)} />
        </>
      }>
      <View className="gap-2">
        <Txt kind="caption">{pictures('crop.hint')}</Txt>
        <CropFrame
          picture={job.picture}
          framing={framing}
          onChange={setFraming}
          overlay={ratio ? <BandMask ratio={ratio} band={band} /> : undefined}
        />
      </View>
      {ratio !== undefined && (
        <Field label={t('band')} hint={t('band.hint')}>
          <Choices
            fill
            label={t('band')}
            options={PHOTO_BANDS.map((value) => ({ value, label: t(`band.${value}`) }))}
            value={band}
            onChange={setBand}
          />
        </Field>
      )}
    </Screen>
  );
}

export function CropScreen(): ReactNode {
  const t = useWords(cropWords);
  const job = useCropJob();
  if (job) return <Cropping job={job} />;
  return (
    <Screen title={t('title')}>
      <Empty icon="image-outline" title={t('none')} message={t('none.detail')} />
    </Screen>
  );
}
