import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext, type Services } from '@/src/services';
import { DialogProvider } from '@/src/shared/feedback/DialogProvider';
import { ToastProvider } from '@/src/shared/feedback/ToastProvider';

import { QueryProvider } from './QueryProvider';

export function RootProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  return (
    <ServicesContext value={services}>
      <QueryProvider>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ToastProvider>
                <DialogProvider>{children}</DialogProvider>
              </ToastProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryProvider>
    </ServicesContext>
  );
}
