import { useState } from 'react';

import { useSignInFirst } from '@/hooks/account/use-sign-in-first';
import type { Pages } from '@/hooks/use-remote';
import type { Page } from '@/lib/api/common';
import type { ShopItem } from '@/lib/api/shop';

interface Picking {
  chosen: ShopItem | undefined;
  pick(item: ShopItem): void;
  close(): void;
}

/** The item to redeem. It follows the shelf, so that a changed price is seen before it is agreed to. */
export function usePickedItem(shelf: Pages<Page<ShopItem>>): Picking {
  const [chosenId, setChosenId] = useState<string>();
  // Stands in once the item has left the shelf, or lies on a page that is no longer loaded.
  const [tapped, setTapped] = useState<ShopItem>();
  const choose = useSignInFirst('redeem', (id: string) => setChosenId(id));
  const known = [...shelf.pages.flatMap((page) => page.items), tapped];

  return {
    chosen: known.find((item) => item && item.id === chosenId),
    pick(item) {
      setTapped(item);
      choose(item.id);
    },
    close: () => setChosenId(undefined),
  };
}
