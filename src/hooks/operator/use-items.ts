/** The shop's items as an operator lists and edits them. */
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useZodForm } from '@/hooks/use-form';
import { useSend } from '@/hooks/use-online';
import { type Pages, type Remote, usePages, useRemote } from '@/hooks/use-remote';
import type { Page } from '@/lib/api/common';
import type { NewItem, ShopItem } from '@/lib/api/shop';
import { itemDraft, itemFormSchema } from '@/lib/shop/forms';
import {
  useAddItemMutation,
  useAllItemsInfiniteQuery,
  useChangeItemMutation,
  useItemQuery,
} from '@/stores/api/operator';

export function useAllItems(): Pages<Page<ShopItem>> {
  return usePages(useAllItemsInfiniteQuery());
}

export function useItem(id: string): Remote<ShopItem> {
  return useRemote(useItemQuery(id));
}

interface ItemForm {
  opened?: ShopItem;
  form: UseFormReturn<z.input<typeof itemFormSchema>, unknown, z.output<typeof itemFormSchema>>;
  save(item: NewItem): Promise<object | undefined>;
}

export function useItemForm(item?: ShopItem): ItemForm {
  const send = useSend();
  const [addItem] = useAddItemMutation();
  const [changeItem] = useChangeItemMutation();
  // A change of stock is counted from the figure that the operator saw, not from a later one.
  const [opened] = useState(item);
  const form = useZodForm(itemFormSchema, itemDraft(opened));

  function save({ stock: wanted, ...rest }: NewItem): Promise<object | undefined> {
    return opened
      ? send(changeItem({ ...rest, id: opened.id, stockChange: wanted - opened.stock }))
      : send(addItem({ ...rest, stock: wanted }));
  }

  return { opened, form, save };
}
