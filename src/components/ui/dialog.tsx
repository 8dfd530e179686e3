import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import { commonWords } from '@/locales/common';

import { IconButton } from './button';
import { GestureRoot } from './gesture-area';
import { AboveKeyboard } from './keyboard';
import { PaletteScope } from './palette-scope';
import { Txt } from './txt';

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A card over the screen, open for as long as it is rendered. It covers toasts, so it shows its
 * own errors, and iOS presents one at a time, so it closes before `confirm` asks.
 */
export function Dialog({ title, onClose, children }: DialogProps): ReactNode {
  const t = useWords(commonWords);
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <GestureRoot>
        <PaletteScope palette={palette} className="flex-1">
          <View
            aria-hidden
            className="absolute inset-0 bg-black/60"
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <AboveKeyboard
            pointerEvents="box-none"
            style={{
              flex: 1,
              alignItems: 'center',
              justifyContent: 'center',
              paddingHorizontal: 12,
            }}>
            <View
              className="w-full max-w-md shrink border border-rule bg-card"
              style={{ marginTop: top + 12, marginBottom: bottom + 12 }}>
              <View className="flex-row items-start pl-4 pr-1 pt-1">
                <Txt kind="heading" role="heading" aria-level={2} className="flex-1 py-2.5">
                  {title}
                </Txt>
                <IconButton icon="close" label={t('close')} tone="faint" onPress={onClose} />
              </View>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-4 p-4 pt-1">
                {children}
              </ScrollView>
            </View>
          </AboveKeyboard>
        </PaletteScope>
      </GestureRoot>
    </Modal>
  );
}
