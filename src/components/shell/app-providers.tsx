/** What every screen can count on: device services, saved state, language and look. */
import { type ReactNode, useLayoutEffect, useSyncExternalStore } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ConfirmProvider } from '@/components/ui/confirm-provider';
import { KeyboardRoot } from '@/components/ui/keyboard';
import { Toasts } from '@/components/ui/toasts';
import type { Device } from '@/device';
import { onReturn } from '@/hooks/on-return';
import { DeviceContext, useDevice } from '@/hooks/use-device';
import { useAppSelector } from '@/hooks/use-store';
import { languageOf } from '@/lib/words/language';
import { i18n } from '@/lib/words/translate';
import type { AppStore } from '@/stores/store';

import { LookProvider } from './look-provider';

function WhenRead({ children }: { children: ReactNode }): ReactNode {
  const read = useAppSelector((state) => state._persist.rehydrated);
  const chosen = useAppSelector((state) => state.settings.language);
  const { languages } = useDevice();
  const language = useSyncExternalStore(onReturn, () => languageOf(chosen, languages.tags()));

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return read && <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

interface AppProvidersProps {
  device: Device;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ device, store, children }: AppProvidersProps): ReactNode {
  return (
    <DeviceContext value={device}>
      <Provider store={store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <WhenRead>
            <LookProvider>
              <KeyboardRoot>
                <ConfirmProvider>{children}</ConfirmProvider>
              </KeyboardRoot>

              <Toasts />
            </LookProvider>
          </WhenRead>
        </SafeAreaProvider>
      </Provider>
    </DeviceContext>
  );
}
