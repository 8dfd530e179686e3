import { api, forgetOnAccountChange } from '@/stores/api/client';
import type { AppStore } from '@/stores/store';

/** Gives a store the API client, which the first screen does without. */
export function connectApi(store: AppStore): void {
  store.addPart(api, api.middleware, forgetOnAccountChange);
}
