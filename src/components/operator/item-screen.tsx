/** Adds an item to the shop, or edits and restocks the one named by `?id=`. */
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { RequestState } from '@/components/online/request-state';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormText } from '@/components/ui/form';
import { SwitchRow } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useItem, useItemForm } from '@/hooks/operator/use-items';
import { useWords } from '@/hooks/use-words';
import { ITEM_NAME_MAX, type ShopItem } from '@/lib/api/shop';
import { restocked } from '@/lib/shop/forms';
import { operatorFormWords } from '@/locales/operator-forms';

import { FormScreen } from './form-screen';
import { OperatorsOnly } from './operators-only';
import { PictureField } from './picture-field';

const RESTOCK_STEPS = [1, 10, 50, 100];

function ItemForm({ item }: { item?: ShopItem }): ReactNode {
  const t = useWords(operatorFormWords);
  const { opened, form, save } = useItemForm(item);
  const [uploading, setUploading] = useState(false);
  const { control } = form;
  const { field: stock } = useController({ control, name: 'stock' });
  const { field: active } = useController({ control, name: 'active' });
  const { field: picture } = useController({ control, name: 'picture' });

  return (
    <FormScreen title={t(opened ? 'item.edit' : 'item.new')} {...{ form, uploading }} onSave={save}>
      <FormText control={control} name="name" label={t('name')} limit={ITEM_NAME_MAX} />
      <FormText
        control={control}
        name="costPoints"
        label={t('cost')}
        keyboardType="number-pad"
        trailing="P"
      />
      <View className="gap-2">
        <FormText
          control={control}
          name="stock"
          label={t('stock')}
          hint={opened && t('stock.hint', { number: opened.stock })}
          keyboardType="number-pad"
          trailing={t('stock.unit')}
        />
        <View className="flex-row flex-wrap gap-2">
          {RESTOCK_STEPS.map((count) => (
            <Button
              key={count}
              className="grow"
              label={`+${count}`}
              spoken={t('restock', { count })}
              onPress={() => stock.onChange(restocked(stock.value, count))}
            />
          ))}
        </View>
      </View>
      <PictureField
        optional
        ratio={1}
        value={picture.value}
        onChange={picture.onChange}
        onBusy={setUploading}
      />
      <Card ruled>
        <SwitchRow
          title={t('active')}
          detail={t('active.detail')}
          value={active.value}
          onChange={active.onChange}
        />
      </Card>
    </FormScreen>
  );
}

function StoredItem({ id }: { id: string }): ReactNode {
  const t = useWords(operatorFormWords);
  const item = useItem(id);
  if (item.data) return <ItemForm item={item.data} />;
  return (
    <Screen title={t('item.edit')}>
      <RequestState remote={item}>{() => null}</RequestState>
    </Screen>
  );
}

export function ItemScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <OperatorsOnly>{id ? <StoredItem key={id} id={id} /> : <ItemForm />}</OperatorsOnly>;
}
