/** Themes, the user's pictures and the font. A choice is stored and in force at once. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Calculator } from '@/components/home/calculator';
import { ChosenScene } from '@/components/themes/home-scene';
import { Aside, Card, Section } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Panes, Screen } from '@/components/ui/screen';
import { useCrop } from '@/hooks/pictures/use-crop';
import { useDelete } from '@/hooks/use-delete';
import { useIsDesktop } from '@/hooks/use-look';
import { useMediaUri } from '@/hooks/use-media-uri';
import { useSave } from '@/hooks/use-save';
import { useSoldier } from '@/hooks/use-soldier';
import { useAppSelector } from '@/hooks/use-store';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { customiseWords } from '@/locales/customise';
import { messengerWords } from '@/locales/messenger';
import { themeWords } from '@/locales/themes';
import { appearanceChanged, backgroundRemoved } from '@/stores/slices/appearance';

import { FontPicker } from './font-picker';
import { KeptPicture } from './kept-picture';
import { PortraitSection } from './portrait-section';
import { ThemePicker } from './theme-picker';

function Preview(): ReactNode {
  const t = useWords(customiseWords);
  const { plan } = useSoldier();
  const today = useToday();
  return (
    <Section title={t('preview')}>
      <View testID="preview" className="gap-2">
        <ChosenScene plan={plan} today={today} />
        <Calculator still plan={plan} today={today} />
      </View>
    </Section>
  );
}

export function CustomiseScreen(): ReactNode {
  const t = useWords(customiseWords);
  const messenger = useWords(messengerWords);
  const themes = useWords(themeWords);
  const desktop = useIsDesktop();
  const save = useSave();
  const remove = useDelete();
  const { themeId, fontId, backgroundName, logoName } = useAppSelector((state) => state.appearance);
  const photoUri = useMediaUri(backgroundName);
  const pick = useCrop('background', (name, backgroundBand) =>
    save(appearanceChanged({ themeId: 'photo', backgroundName: name, backgroundBand }))
  );
  const hasPhoto = photoUri !== null;

  const fonts = (
    <Section title={t('font')}>
      <FontPicker value={fontId} onChange={(id) => save(appearanceChanged({ fontId: id }))} />
    </Section>
  );

  return (
    <Screen wide title={t('title')}>
      <Panes>
        <>
          <Section title={themes('theme')}>
            <ThemePicker
              value={themeId}
              photoUri={photoUri}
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
          <PortraitSection />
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
    </Screen>
  );
}
