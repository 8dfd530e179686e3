/** A link that is out: its address, how current it is, and the way to end it. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ShareButtons } from '@/components/online/share-buttons';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useRevoke } from '@/hooks/family/use-link';
import { usePublishedLink } from '@/hooks/family/use-published-link';
import { useAgo } from '@/hooks/use-ago';
import { useDevice } from '@/hooks/use-device';
import { useOnline } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import type { OwnLink } from '@/lib/api/family';
import { standingOf } from '@/lib/family/standing';
import { familyWords } from '@/locales/family';

const MARKS = {
  current: { name: 'checkmark-circle-outline', tone: 'accent' },
  behind: { name: 'hourglass-outline', tone: 'leave' },
  ending: { name: 'hourglass-outline', tone: 'leave' },
  elsewhere: { name: 'phone-portrait-outline', tone: 'leave' },
} as const;

export function LinkCard({ link }: { link: OwnLink }): ReactNode {
  const t = useWords(familyWords);
  const ago = useAgo();
  const { links } = useDevice();
  const standing = standingOf(link, usePublishedLink());
  const { url } = link;
  const name = link.countdown.soldier.nickname;

  return (
    <Card accent>
      <View>
        <Txt kind="heading">{t('link', { name })}</Txt>
        <Txt kind="caption">{t('anyone')}</Txt>
      </View>
      <Tap
        role="link"
        onPress={() => links.openPage(url)}
        className="min-h-11 flex-row items-center gap-2 bg-sunk px-3 py-2">
        <Txt kind="digits" testID="family-link" className="min-w-0 flex-1">
          {url}
        </Txt>
        <Icon name="open-outline" size={18} tone="faint" />
      </Tap>
      <ShareButtons text={url} message={t('invitation', { name, url })} />
      <View aria-live="polite" className="flex-row items-center gap-2">
        <Icon {...MARKS[standing]} size={18} />
        <Txt kind="caption" testID="link-standing" className="flex-1">
          {t(standing, { when: ago(link.updatedAt) })}
        </Txt>
      </View>
    </Card>
  );
}

export function RevokeButton({ link }: { link: OwnLink }): ReactNode {
  const t = useWords(familyWords);
  const online = useOnline();
  const revoke = useRevoke(link);
  return (
    <Button
      kind="danger"
      icon="unlink-outline"
      label={t('revoke')}
      disabled={!online}
      onPress={revoke}
    />
  );
}
