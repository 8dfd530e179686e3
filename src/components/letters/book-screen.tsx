/** A conversation as a book: its cover, and the saving of each volume. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RequestNotice } from '@/components/online/request-state';
import { Bar } from '@/components/ui/bar';
import { Button } from '@/components/ui/button';
import { Aside, Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Empty, Notice } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import { useBook } from '@/hooks/letters/use-book';
import { useChosenConversation, useConversations } from '@/hooks/letters/use-conversations';
import { useOtherName } from '@/hooks/letters/use-other-name';
import { useAccount } from '@/hooks/use-account';
import { useDevice } from '@/hooks/use-device';
import { useLanguage, useWords } from '@/hooks/use-words';
import { contentsOf } from '@/lib/letters/print-pages';
import type { Listed } from '@/lib/letters/state';
import { spanOf, type Volume, VOLUME_LIMITS } from '@/lib/letters/volumes';
import { paperWords } from '@/lib/letters/words';
import { bookWords } from '@/locales/book';
import { commonWords } from '@/locales/common';

import { WhenSignedIn } from './letters-gate';
import { Sheet } from './paper';
import { PeopleTabs } from './people-tabs';

function Cover({ conversation, volume }: { conversation: Listed; volume?: Volume }): ReactNode {
  const t = useWords(paperWords);
  const language = useLanguage();
  const names = [useAccount()?.displayName, useOtherName()(conversation)];
  return (
    <View className="w-64 max-w-full self-center">
      <Sheet id="sprig">
        <View className={`items-center gap-2 ${volume ? 'pb-20 pt-10' : 'pb-2'}`}>
          <Txt kind="heading" tone="accent" className="text-center">
            {t('book')}
          </Txt>
          <View className="my-2 h-px w-8 bg-accent" />
          <Txt kind="prose" className="text-center">
            {names.join(' · ')}
          </Txt>
          {volume && (
            <Txt kind="caption" className="text-center">
              {`${spanOf(volume)}\n${contentsOf(volume, language)}`}
            </Txt>
          )}
        </View>
      </Sheet>
    </View>
  );
}

function NoLetters(): ReactNode {
  const t = useWords(bookWords);
  return <Empty icon="book-outline" title={t('empty.title')} message={t('empty.message')} />;
}

function Book({ list, conversation }: { list: Listed[]; conversation: Listed }): ReactNode {
  const t = useWords(bookWords);
  const paper = useWords(paperWords);
  const common = useWords(commonWords);
  const language = useLanguage();
  const { printer } = useDevice();
  const { volumes, remote, progress, unopened, absent, save } = useBook(conversation);
  const only = volumes.length === 1 ? volumes[0] : undefined;
  const about = [
    t('about'),
    !only && t('inVolumes', { ...VOLUME_LIMITS, count: volumes.length }),
    !printer.sharePdf && t('inBrowser'),
  ];
  const footer = progress ? (
    <Field label={t(progress.step)}>
      <Bar label={t(progress.step)} share={progress.share} />
    </Field>
  ) : (
    only && (
      <Button kind="main" icon="download-outline" label={t('save')} onPress={() => save(only)} />
    )
  );

  return (
    <Screen title={t('title')} footer={footer}>
      <PeopleTabs list={list} chosen={conversation} />
      <RequestNotice remote={remote} />
      {absent > 0 && !progress && <Notice kind="warning" text={t('partial', { count: absent })} />}
      {unopened > 0 && <Notice icon="mail-outline" text={t('unopened', { count: unopened })} />}
      {volumes.length > 0 ? (
        <>
          <Cover conversation={conversation} volume={only} />
          <Aside>{about.filter(Boolean).join(' ')}</Aside>
        </>
      ) : (
        !progress && <NoLetters />
      )}
      {volumes.length > 1 && (
        <Card ruled>
          {volumes.map((volume) => (
            <Row
              key={volume.number}
              title={paper('volume', { number: volume.number })}
              detail={`${spanOf(volume)}\n${contentsOf(volume, language)}`}
              trailing={
                <Button
                  icon="download-outline"
                  label={common('save')}
                  spoken={t('saveVolume', { number: volume.number })}
                  disabled={Boolean(progress)}
                  onPress={() => save(volume)}
                />
              }
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}

function Books({ title }: { title: string }): ReactNode {
  const list = useConversations().filter(({ letters }) => letters);
  const conversation = useChosenConversation(list);
  if (conversation) return <Book {...{ list, conversation }} />;
  return (
    <Screen title={title}>
      <NoLetters />
    </Screen>
  );
}

export function BookScreen(): ReactNode {
  const title = useWords(bookWords)('title');
  return (
    <WhenSignedIn title={title}>
      <Books title={title} />
    </WhenSignedIn>
  );
}
