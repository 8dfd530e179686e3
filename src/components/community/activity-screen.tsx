/** The user's own corner of the community: notices, what she wrote and what she saved. */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PagedList } from '@/components/online/paged-list';
import { SignInPrompt } from '@/components/online/sign-in-prompt';
import { Choices } from '@/components/ui/choices';
import { Screen } from '@/components/ui/screen';
import { Empty } from '@/components/ui/states';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useOwnWriting, useSavedPosts } from '@/hooks/community/use-posts';
import { useAccount } from '@/hooks/use-account';
import { useWords } from '@/hooks/use-words';
import type { Target } from '@/lib/api/moderation';
import type { Comment, Post } from '@/lib/api/posts';
import { isPost } from '@/lib/community/writing';
import { noticeWords } from '@/locales/notices';

import { Byline } from './byline';
import { HidingNotice } from './hiding-notice';
import { NoticeList } from './notice-list';
import { PostRow } from './post-row';

const TABS = ['notices', 'post', 'comment', 'saved'] as const;

function WritingRow({ writing }: { writing: Post | Comment }): ReactNode {
  if (isPost(writing))
    return <PostRow post={writing} onPress={() => router.push(`/post/${writing.id}`)} />;
  return (
    <Tap
      onPress={() => router.push(`/post/${writing.postId}?comment=${writing.id}`)}
      className="gap-2 p-4">
      <Byline listed writing={writing} />
      <Txt numberOfLines={4}>{writing.text}</Txt>
    </Tap>
  );
}

function OwnList({ kind }: { kind: Target['kind'] }): ReactNode {
  const t = useWords(noticeWords);
  return (
    <PagedList
      list={useOwnWriting(kind)}
      renderRow={(writing) => (
        <>
          <WritingRow writing={writing} />
          {writing.hiding && (
            <View className="px-4 pb-4">
              <HidingNotice writing={writing} hiding={writing.hiding} />
            </View>
          )}
        </>
      )}
      empty={
        <Empty icon="create-outline" title={t(`empty.${kind}`)} message={t('empty.own.message')} />
      }
    />
  );
}

function SavedList(): ReactNode {
  const t = useWords(noticeWords);
  return (
    <PagedList
      list={useSavedPosts()}
      renderRow={(post) => <WritingRow writing={post} />}
      empty={
        <Empty
          icon="bookmark-outline"
          title={t('empty.saved')}
          message={t('empty.saved.message')}
        />
      }
    />
  );
}

export function ActivityScreen(): ReactNode {
  const t = useWords(noticeWords);
  const me = useAccount();
  const [tab, setTab] = useState<(typeof TABS)[number]>('notices');
  if (!me) {
    return (
      <Screen title={t('title')}>
        <SignInPrompt message={t('signIn')} />
      </Screen>
    );
  }
  return (
    <Screen scroll={false} title={t('title')}>
      <Choices
        tabs
        fill
        label={t('title')}
        options={TABS.map((value) => ({ value, label: t(`tab.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'notices' && <NoticeList />}
      {(tab === 'post' || tab === 'comment') && <OwnList key={tab} kind={tab} />}
      {tab === 'saved' && <SavedList />}
    </Screen>
  );
}
