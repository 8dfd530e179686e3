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
import { centred } from '@/lib/pictures/framing';
import { cropWords } from '@/locales/crop';
import { pictureWords } from '@/locales/pictures';

import { CropFrame } from './crop-frame';

/** Dims what Home leaves out. */
function BandMask({ band }: { band: PhotoBand }): ReactNode {
  return (
    <View className="absolute inset-0">
      <View
        className="bg-black/50"
        style={{ height: `${100 * bandTop(HOME_PHOTO_RATIO, band)}%` }}
      />
      <View className="border-2 border-white" style={{ height: `${100 / HOME_PHOTO_RATIO}%` }} />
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
  const banded = job.purpose === 'background';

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
          overlay={banded ? <BandMask band={band} /> : undefined}
        />
      </View>
      {banded && (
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
