/** The other apps that Majung opens, and their pages in the stores. */
import type { Version } from '../words/define';

export interface OtherApp {
  androidPackage: string;
  appStoreId: number;
  /** Without one, an iPhone goes by way of the store page. */
  iosScheme?: string;
}

export const MESSENGER_IDS = ['between', 'kakaotalk'] as const;
export type MessengerId = (typeof MESSENGER_IDS)[number];

export const MESSENGERS: Record<MessengerId, OtherApp> = {
  between: { androidPackage: 'kr.co.vcnc.android.couple', appStoreId: 458035189 },
  kakaotalk: { androidPackage: 'com.kakao.talk', appStoreId: 362057947, iosScheme: 'kakaotalk' },
};

export function usualMessenger(version?: Version): MessengerId {
  return version === 'parent' ? 'kakaotalk' : 'between';
}

export function storePage(app: OtherApp, store: 'apple' | 'google'): string {
  return store === 'apple'
    ? `https://apps.apple.com/app/id${app.appStoreId}`
    : `https://play.google.com/store/apps/details?id=${app.androidPackage}`;
}
