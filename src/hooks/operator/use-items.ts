/** The shop's items as an operator lists and edits them. */
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type * as v from 'valibot';

import { useSchemaForm } from '@/hooks/use-form';
import { useSend } from '@/hooks/use-online';
import { type Pages, type Remote, usePages, useRemote } from '@/hooks/use-remote';
import type { Page } from '@/lib/api/common';
import type { NewItem, ShopItem } from '@/lib/api/shop';
import { itemChange, itemDraft, itemFormSchema } from '@/lib/shop/forms';
import {
  useAddItemMutation,
  useAllItemsInfiniteQuery,
  useChangeItemMutation,
  useItemQuery,
} from '@/stores/api/operator';

import { LIVE } from './live';

export function useAllItems(): Pages<Page<ShopItem>> {
  return usePages(useAllItemsInfiniteQuery(undefined, LIVE));
}

export function useItem(id: string): Remote<ShopItem> {
  return useRemote(useItemQuery(id));
}

interface ItemForm {
  opened?: ShopItem;
  form: UseFormReturn<
    v.InferInput<typeof itemFormSchema>,
    unknown,
    v.InferOutput<typeof itemFormSchema>
  >;
  save(item: NewItem): Promise<object | undefined>;
}

export function useItemForm(item?: ShopItem): ItemForm {
  const send = useSend();
  const [addItem] = useAddItemMutation();
  const [changeItem] = useChangeItemMutation();
  // Changes are counted from what the operator saw, not from a later answer.
  const [opened] = useState(item);
  const form = useSchemaForm(itemFormSchema, itemDraft(opened));

  const save = (edited: NewItem): Promise<object | undefined> =>
    send(opened ? changeItem({ id: opened.id, ...itemChange(opened, edited) }) : addItem(edited));

  return { opened, form, save };
}
