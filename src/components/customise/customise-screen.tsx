/** Themes, the background photo and the font. A choice is stored and in force at once. */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Calculator } from '@/components/home/calculator';
import { Aside, Card, Section } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Panes, Screen } from '@/components/ui/screen';
import type { Picture } from '@/device/pictures/types';
import { useDelete } from '@/hooks/use-delete';
import { useIsDesktop } from '@/hooks/use-look';
import { useMediaUri } from '@/hooks/use-media-uri';
import { usePickPhoto } from '@/hooks/use-pick-photo';
import { useSave } from '@/hooks/use-save';
import { useSoldier } from '@/hooks/use-soldier';
import { useAppSelector } from '@/hooks/use-store';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { customiseWords } from '@/locales/customise';
import { messengerWords } from '@/locales/messenger';
import { appearanceChanged, backgroundRemoved } from '@/stores/slices/appearance';

import { BackgroundCrop } from './background-crop';
import { SIDE_TO_CROP } from './crop-dialog';
import { FontPicker } from './font-picker';
import { KeptPicture } from './kept-picture';
import { ThemePicker } from './theme-picker';

function Preview(): ReactNode {
  const t = useWords(customiseWords);
  const { plan } = useSoldier();
  return (
    <Section title={t('preview')}>
      <Calculator still plan={plan} today={useToday()} />
    </Section>
  );
}

export function CustomiseScreen(): ReactNode {
  const t = useWords(customiseWords);
  const messenger = useWords(messengerWords);
  const desktop = useIsDesktop();
  const save = useSave();
  const remove = useDelete();
  const pickPhoto = usePickPhoto();
  const { themeId, fontId, backgroundName, logoName } = useAppSelector((state) => state.appearance);
  const hasPhoto = useMediaUri(backgroundName) !== null;
  const [picked, setPicked] = useState<Picture | null>(null);
  const pick = async (): Promise<void> => setPicked(await pickPhoto(SIDE_TO_CROP));

  const fonts = (
    <Section title={t('font')}>
      <FontPicker value={fontId} onChange={(id) => save(appearanceChanged({ fontId: id }))} />
    </Section>
  );

  return (
    <Screen wide title={t('title')}>
      <Panes>
        <>
          <Section title={t('theme')}>
            <ThemePicker
              value={themeId}
              hasPhoto={hasPhoto}
              onChange={(id) =>
                id === 'photo' && !hasPhoto ? pick() : save(appearanceChanged({ themeId: id }))
              }
            />
            <Aside>{t(`theme.${themeId}.about`)}</Aside>
          </Section>
          {/* The preview stays next to the themes: below them, or at the top of the other pane. */}
          {desktop ? fonts : <Preview />}
        </>
        <>
          {desktop && <Preview />}
          <Section title={t('photo')}>
            <Card ruled>
              <Row
                leading={<KeptPicture name={backgroundName} icon="image-outline" />}
                title={t(hasPhoto ? 'photo.change' : 'photo.choose')}
                detail={t('photo.detail')}
                onPress={pick}
              />
              {hasPhoto && (
                <Row
                  icon="trash-outline"
                  tone="danger"
                  title={t('photo.remove')}
                  trailing={false}
                  onPress={() =>
                    remove(backgroundRemoved(), appearanceChanged({ backgroundName, themeId }))
                  }
                />
              )}
            </Card>
          </Section>
          {!desktop && fonts}
          <Section title={messenger('messenger')}>
            <Card ruled>
              <Row
                leading={<KeptPicture name={logoName} icon="chatbubble-ellipses-outline" />}
                title={messenger('title')}
                detail={messenger('title.detail')}
                onPress={() => router.push('/logo')}
              />
            </Card>
          </Section>
        </>
      </Panes>
      {picked && <BackgroundCrop picture={picked} onClose={() => setPicked(null)} />}
    </Screen>
  );
}
