/** What every screen that needs the server shows while it is loading, failing or offline. */
import type { ReactNode } from 'react';

import { Loading, Notice } from '@/components/ui/states';
import { useAgo } from '@/hooks/use-ago';
import { useDevice } from '@/hooks/use-device';
import { useFailureText, useOnline } from '@/hooks/use-online';
import type { Remote } from '@/hooks/use-remote';
import { useWords } from '@/hooks/use-words';
import { commonWords } from '@/locales/common';
import { onlineWords } from '@/locales/online';

/** The offline banner, or why `remote` failed with a way to retry. Nothing while all is well. */
export function RequestNotice({ remote }: { remote?: Remote<unknown> }): ReactNode {
  const t = useWords(onlineWords);
  const common = useWords(commonWords);
  const failureText = useFailureText();
  const ago = useAgo();
  const online = useOnline();
  const { apiUrl } = useDevice().network;
  const copy =
    remote?.data !== undefined && remote.fetchedAt
      ? ` ${t('savedCopy', { when: ago(remote.fetchedAt) })}`
      : '';

  if (!apiUrl) return <Notice kind="warning" text={failureText({ code: 'noServer' })} />;
  if (!online)
    return <Notice kind="warning" icon="cloud-offline-outline" text={t('offline') + copy} />;
  if (!remote?.error) return null;
  return (
    <Notice
      kind="error"
      text={failureText(remote.error) + copy}
      action={{ label: common('retry'), onPress: remote.refetch }}
    />
  );
}

interface RequestStateProps<Data> {
  remote: Remote<Data>;
  children: (data: Data) => ReactNode;
}

/** The notice, and under it the data, or a spinner until there is some. */
export function RequestState<Data>({ remote, children }: RequestStateProps<Data>): ReactNode {
  return (
    <>
      <RequestNotice remote={remote} />
      {remote.data === undefined ? remote.fetching && <Loading /> : children(remote.data)}
    </>
  );
}
