/** Comments on the user's posts and replies to her comments, with the switch for them. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PermissionOffer } from '@/components/alerts/permission-offer';
import { PagedList } from '@/components/online/paged-list';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/row';
import { Empty } from '@/components/ui/states';
import { Tag } from '@/components/ui/tag';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useNames } from '@/hooks/community/use-names';
import { useNoticeActions, useNotices } from '@/hooks/community/use-notices';
import { useAgo } from '@/hooks/use-ago';
import { useOnline } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import type { CommentNotice } from '@/lib/api/notices';
import { noticeWords } from '@/locales/notices';
import { addressOf } from '@/stores/jobs/notice-alerts';

function NoticeRow({ notice }: { notice: CommentNotice }): ReactNode {
  const t = useWords(noticeWords);
  const ago = useAgo();
  const name = useNames().author(notice);
  return (
    <Tap
      testID="notice"
      onPress={() => router.push(addressOf(notice))}
      className="gap-1.5 px-4 py-3">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Txt kind="label" tone={notice.read ? 'faint' : 'text'} className="shrink">
          {t(`${notice.kind}.by`, { name })}
        </Txt>
        <Txt kind="caption" className="mr-auto">
          {ago(notice.createdAt)}
        </Txt>
        {!notice.read && <Tag tone="love" label={t('unread')} />}
      </View>
      <Txt kind="prose" size={16} numberOfLines={3}>
        {notice.text}
      </Txt>
      <View className="border-l-2 border-rule pl-2">
        <Txt kind="caption" numberOfLines={1}>
          {notice.postExcerpt}
        </Txt>
      </View>
    </Tap>
  );
}

export function NoticeList(): ReactNode {
  const t = useWords(noticeWords);
  const online = useOnline();
  const notices = useNotices();
  const { data } = notices;
  const { readAll, setWanted } = useNoticeActions(data);
  return (
    <PagedList
      list={notices}
      header={
        data && (
          <>
            <Card ruled>
              <SwitchRow
                title={t('wanted')}
                value={data.wanted}
                disabled={!online}
                onChange={setWanted}
              />
            </Card>
            {data.wanted && (
              <PermissionOffer
                channel={{ id: 'comments', name: t('channel') }}
                words={{ undecided: t('undecided'), allow: t('allow'), denied: t('denied') }}
              />
            )}
            {readAll && (
              <Button
                kind="quiet"
                className="-my-3 -mr-4 self-end"
                label={t('readAll')}
                disabled={!online}
                onPress={readAll}
              />
            )}
          </>
        )
      }
      renderRow={(notice) => <NoticeRow notice={notice} />}
      empty={
        <Empty
          icon="notifications-outline"
          title={t('empty.notices')}
          message={t(data?.wanted ? 'empty.notices.message' : 'off')}
        />
      }
    />
  );
}
