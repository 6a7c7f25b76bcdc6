import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ThemeScope } from '@/components/ui/ThemeScope';
import { queryClient } from '@/http/queryClient';
import { i18n } from '@/services/i18n';

import { NativeTheme } from './NativeTheme';

export function AppProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <NativeTheme>
              <ThemeScope>{children}</ThemeScope>
            </NativeTheme>
          </QueryClientProvider>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
