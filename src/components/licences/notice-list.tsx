import { type ReactNode, useState } from 'react';
import { Platform, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import type { Notice } from '@/lib/licences/notices';

interface NoticeListProps {
  notices: Notice<number>[];
  paragraphs: string[];
}

/** Names and their licences. A row opens the notice in full. */
export function NoticeList({ notices, paragraphs }: NoticeListProps): ReactNode {
  const [open, setOpen] = useState<Notice<number>>();
  return (
    <>
      <Card ruled>
        {notices.map((notice) => (
          <Tap
            key={notice.name}
            aria-label={`${notice.name}, ${notice.licence}`}
            onPress={() => setOpen(notice)}
            className="min-h-11 flex-row items-center gap-3 px-4 py-2">
            <Txt className="flex-1">{notice.name}</Txt>
            <Txt kind="caption" tone="accent" className="max-w-[40%] text-right underline">
              {notice.licence}
            </Txt>
          </Tap>
        ))}
      </Card>
      {open && (
        <Dialog title={open.name} onClose={() => setOpen(undefined)}>
          {/* Focus lets the keyboard scroll a dialog that holds no control. */}
          <View tabIndex={Platform.OS === 'web' ? 0 : undefined} className="gap-3">
            {open.text.map((place, index) => (
              <Txt key={index} selectable size={14}>
                {paragraphs[place]}
              </Txt>
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}
