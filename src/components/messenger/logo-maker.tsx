/** Pick a photo, crop it square, and keep or export it as a PNG. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ExportResult } from '@/components/capture/export-result';
import { Photo } from '@/components/themes/photo';
import { Button } from '@/components/ui/button';
import { Empty, Loading } from '@/components/ui/states';
import { usePictureExport } from '@/hooks/capture/use-picture-export';
import { useCrop } from '@/hooks/pictures/use-crop';
import { useDelete } from '@/hooks/use-delete';
import { useMediaUri } from '@/hooks/use-media-uri';
import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/hooks/use-store';
import { useWords } from '@/hooks/use-words';
import { customiseWords } from '@/locales/customise';
import { messengerWords } from '@/locales/messenger';
import { appearanceChanged } from '@/stores/slices/appearance';

interface LogoProps {
  uri: string;
  onChange: () => unknown;
  onRemove: () => unknown;
}

function Logo({ uri, onChange, onRemove }: LogoProps): ReactNode {
  const t = useWords(messengerWords);
  const customise = useWords(customiseWords);
  const png = usePictureExport('majung-logo.png', async () => uri, uri);
  return (
    <View className="gap-3">
      <View className="items-center border border-rule bg-sunk p-6">
        <View accessible role="img" aria-label={t('logo')} className="h-44 w-44">
          <Photo uri={uri} />
        </View>
      </View>
      <Button kind="main" icon="download-outline" label={t('logo.save')} onPress={png.save} />
      {png.status !== 'idle' && <ExportResult {...png} />}
      <View className="flex-row flex-wrap gap-2">
        <Button label={customise('photo.change')} onPress={onChange} className="grow" />
        <Button label={t('logo.remove')} onPress={onRemove} className="grow" />
      </View>
    </View>
  );
}

export function LogoMaker(): ReactNode {
  const t = useWords(messengerWords);
  const customise = useWords(customiseWords);
  const save = useSave();
  const remove = useDelete();
  const logoName = useAppSelector((state) => state.appearance.logoName);
  const uri = useMediaUri(logoName);
  const pick = useCrop('logo', (name) => save(appearanceChanged({ logoName: name })));

  return (
    <>
      {uri === undefined && <Loading />}
      {uri === null && (
        <Empty
          icon="image-outline"
          title={t('logo.none')}
          message={t('logo.hint')}
          action={{ label: customise('photo.choose'), onPress: pick }}
        />
      )}
      {uri && (
        <Logo
          uri={uri}
          onChange={pick}
          onRemove={() =>
            remove(appearanceChanged({ logoName: undefined }), appearanceChanged({ logoName }))
          }
        />
      )}
    </>
  );
}
