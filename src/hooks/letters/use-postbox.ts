import { useDevice } from '@/hooks/use-device';
import { useAppSelector, useAppStore } from '@/hooks/use-store';
import { type Postbox, postboxOf } from '@/stores/letters/postbox';
import { selectUid } from '@/stores/slices/account';

/** For what is drawn only while someone is signed in. */
export function usePostbox(): Postbox {
  const store = useAppStore();
  const device = useDevice();
  const uid = useAppSelector(selectUid);
  if (!uid) throw new Error('usePostbox needs an account');
  return postboxOf(store, device, uid);
}
