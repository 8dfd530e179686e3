/** The small controls and counts under a post or comment. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import type { Tone } from '@/constants/tokens';
import { useLikeToggle } from '@/hooks/community/use-marks';
import type { ShownPost } from '@/hooks/community/use-posts';
import { useOnline } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import type { Comment } from '@/lib/api/posts';
import { postIdOf, targetOf } from '@/lib/community/writing';
import { communityWords } from '@/locales/community';

interface MarkProps {
  icon: IconName;
  label: string;
  tone?: Tone;
}

export function Mark({ icon, label, tone = 'faint' }: MarkProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={15} tone={tone} />
      <Txt kind="caption" tone={tone} className="shrink">
        {label}
      </Txt>
    </View>
  );
}

interface MarkButtonProps extends MarkProps {
  /** Given for one that is switched on and off. */
  on?: boolean;
  onPress: () => unknown;
}

export function MarkButton({ on, onPress, ...mark }: MarkButtonProps): ReactNode {
  const online = useOnline();
  return (
    <Tap
      role={on === undefined ? 'button' : 'checkbox'}
      aria-checked={on}
      aria-label={mark.label}
      disabled={!online}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 max-w-full justify-center px-2 ${online ? '' : 'opacity-40'}`}>
      <Mark {...mark} />
    </Tap>
  );
}

export function LikeButton({ writing }: { writing: ShownPost | Comment }): ReactNode {
  const t = useWords(communityWords);
  const { liked = false, likeCount: count } = writing;
  const toggle = useLikeToggle(targetOf(writing), postIdOf(writing), liked);
  return (
    <MarkButton
      icon={liked ? 'heart' : 'heart-outline'}
      tone={liked ? 'love' : 'faint'}
      label={count ? t('likes', { count }) : t('like')}
      on={liked}
      onPress={toggle}
    />
  );
}
