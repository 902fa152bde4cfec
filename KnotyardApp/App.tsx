import React, { useEffect, useState } from 'react';
import { QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import {
  type NativeViews,
  NativeViewsContext,
} from './src/components/nativeViews';
import { i18n } from './src/config/i18n';
import { ServicesContext } from './src/hooks/useServices';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/services';
import { type Runtime, startRuntime } from './src/store/runtime';
import { AppTheme } from './src/styles/AppTheme';

interface AppProps {
  services: Services;
  views: NativeViews;
}

export const App: React.FC<AppProps> = ({ services, views }) => {
  const [runtime, setRuntime] = useState<Runtime>();

  useEffect(() => {
    const starting = startRuntime(services);
    void starting.then(setRuntime);
    return () => {
      void starting.then(({ stop }) => stop());
    };
  }, [services]);

  if (!runtime) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <NativeViewsContext value={views}>
        <Provider store={runtime.store}>
          <QueryClientProvider client={runtime.queryClient}>
            <I18nextProvider i18n={i18n}>
              <GestureHandlerRootView>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                  <AppTheme>
                    <RootNavigator />
                  </AppTheme>
                </SafeAreaProvider>
              </GestureHandlerRootView>
            </I18nextProvider>
          </QueryClientProvider>
        </Provider>
      </NativeViewsContext>
    </ServicesContext>
  );
};
