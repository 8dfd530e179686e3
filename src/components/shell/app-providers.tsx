/** What every screen can count on: device services, saved state, language and look. */
import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ConfirmProvider } from '@/components/ui/confirm-provider';
import { KeyboardRoot } from '@/components/ui/keyboard';
import { Toasts } from '@/components/ui/toasts';
import type { Device } from '@/device';
import { DeviceContext } from '@/hooks/use-device';
import { useAppSelector } from '@/hooks/use-store';
import type { AppStore } from '@/stores/store';

import { LookProvider } from './look-provider';
import { WordingProvider } from './wording-provider';

function WhenRead({ children }: { children: ReactNode }): ReactNode {
  return useAppSelector((state) => state._persist.rehydrated) && children;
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
          <WordingProvider>
            <WhenRead>
              <LookProvider>
                <KeyboardRoot>
                  <ConfirmProvider>{children}</ConfirmProvider>
                </KeyboardRoot>

                <Toasts />
              </LookProvider>
            </WhenRead>
          </WordingProvider>
        </SafeAreaProvider>
      </Provider>
    </DeviceContext>
  );
}
