import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { z } from 'zod';
import { FontLoader } from './src/components/ui/FontLoader';
import { DeviceStateProvider } from './src/context/deviceState';
import { MarketProvider } from './src/context/market';
import { PriceListsProvider } from './src/context/priceLists';
import { QueryProvider } from './src/context/queries';
import { ServicesContext, type Services } from './src/context/services';
import { SessionProvider } from './src/context/session';
import { ColorSchemeContext } from './src/context/theme';
import { RootNavigator } from './src/navigation/RootNavigator';

// A form shows a rule's message after its field's label. Without one, it would show zod's.
z.config({ customError: () => 'is not valid' });

interface AppProps {
  services: Services;
  /** Drawn above every screen, for user interface that belongs to a service. */
  overlay?: ReactNode;
}

export function App({ services, overlay }: AppProps) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <DeviceStateProvider>
            <QueryProvider>
              <SessionProvider>
                <MarketProvider>
                  <PriceListsProvider>
                    <ColorSchemeContext value={colorScheme}>
                      <FontLoader>
                        <RootNavigator />
                        {overlay}
                      </FontLoader>
                    </ColorSchemeContext>
                  </PriceListsProvider>
                </MarketProvider>
              </SessionProvider>
            </QueryProvider>
          </DeviceStateProvider>
        </ServicesContext>
        <StatusBar style="auto" />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
