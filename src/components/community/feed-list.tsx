/** The posts of one board or search, under what the operator has pinned. */
import type { ReactNode } from 'react';

import { PagedList } from '@/components/online/paged-list';
import { Aside, Card } from '@/components/ui/card';
import { Empty } from '@/components/ui/states';
import { Tag } from '@/components/ui/tag';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useNames } from '@/hooks/community/use-names';
import { useFeed } from '@/hooks/community/use-posts';
import type { Pages } from '@/hooks/use-remote';
import { useWords } from '@/hooks/use-words';
import type { Page } from '@/lib/api/common';
import { POPULAR_DAYS, type Post, type PostsFilter } from '@/lib/api/posts';
import { isIntake } from '@/lib/community/boards';
import { boardWords } from '@/locales/boards';

import { PostRow } from './post-row';

interface FeedListProps {
  feed: Pages<Page<Post>>;
  filter: PostsFilter;
  /** The post that is shown beside the list. */
  openId?: string;
  newId?: string;
  onOpen: (id: string) => void;
}

function Pinned({ posts, onOpen }: { posts: Post[]; onOpen: (id: string) => void }): ReactNode {
  const t = useWords(boardWords);
  return (
    <Card ruled accent>
      {posts.map(({ id, text }) => (
        <Tap
          key={id}
          onPress={() => onOpen(id)}
          className="min-h-11 flex-row items-center gap-2.5 px-4 py-2">
          <Tag tone="accent" label={t('pinned')} />
          <Txt size={14} numberOfLines={1} className="flex-1">
            {text}
          </Txt>
        </Tap>
      ))}
    </Card>
  );
}

export function FeedList({ feed, filter, openId, newId, onOpen }: FeedListProps): ReactNode {
  const t = useWords(boardWords);
  const names = useNames();
  const pinned = useFeed({ view: 'pinned' }).posts;
  const { board, view, q } = filter;
  const nothing = q ? 'search' : view ? 'popular' : 'board';

  function header(): ReactNode {
    if (view) return <Aside>{t('popular.about', { days: POPULAR_DAYS })}</Aside>;
    if (board && isIntake(board))
      return <Aside>{t('intake.about', { board: names.board(board) })}</Aside>;
    return !q && pinned.length > 0 && <Pinned posts={pinned} onOpen={onOpen} />;
  }

  return (
    <PagedList
      key={JSON.stringify(filter)}
      list={feed}
      reveal={newId}
      header={header()}
      renderRow={(post) => (
        <PostRow post={post} open={post.id === openId} sought={q} onPress={() => onOpen(post.id)} />
      )}
      empty={
        <Empty
          icon={q ? 'search-outline' : 'chatbubbles-outline'}
          title={t(`empty.${nothing}`, { sought: q ?? '' })}
          message={t(`empty.${nothing}.message`)}
        />
      }
    />
  );
}
