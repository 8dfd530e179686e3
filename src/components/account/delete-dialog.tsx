import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { BookOffer } from '@/components/letters/book-offer';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { CheckRow } from '@/components/ui/row';
import { Notice } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import { useDeleteAccount } from '@/hooks/account/use-deletion';
import { useFailureText } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import type { Failure } from '@/lib/api/failure';
import { accountWords } from '@/locales/account';
import { commonWords } from '@/locales/common';

/** Names what deleting the account erases, and offers to erase posts and this device with it. */
export function DeleteDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useWords(accountWords);
  const common = useWords(commonWords);
  const failureText = useFailureText();
  const deleteAccount = useDeleteAccount();
  const [deletePosts, setDeletePosts] = useState(false);
  const [wipeDevice, setWipeDevice] = useState(false);
  const [failure, setFailure] = useState<Failure>();

  return (
    <Dialog title={t('delete.title')} onClose={onClose}>
      <Txt>{t('delete.message')}</Txt>
      <BookOffer why="bookBeforeDeleting" onTaken={onClose} />
      <View className="-mx-4 -my-2">
        <CheckRow title={t('delete.posts')} value={deletePosts} onChange={setDeletePosts} />
        <CheckRow
          title={t('delete.wipe')}
          detail={t('delete.wipe.detail')}
          value={wipeDevice}
          onChange={setWipeDevice}
        />
      </View>
      {failure && <Notice kind="error" text={failureText(failure)} />}
      <View className="flex-row flex-wrap gap-2">
        <Button className="grow" label={common('cancel')} onPress={onClose} />
        <Button
          className="grow"
          kind="danger"
          label={t('delete.confirm')}
          onPress={() => deleteAccount({ deletePosts, wipeDevice }).then(setFailure)}
        />
      </View>
    </Dialog>
  );
}
