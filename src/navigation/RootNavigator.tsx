import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useServices } from '../context/services';
import { useAccount } from '../context/session';
import { useColors } from '../context/theme';
import { CrashScreen } from '../screens/CrashScreen';
import { BuyersScreen } from '../screens/BuyersScreen';
import { CalculationScreen } from '../screens/CalculationScreen';
import { CalculatorScreen } from '../screens/CalculatorScreen';
import { CatalystScreen } from '../screens/CatalystScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { PriceHistoryScreen } from '../screens/PriceHistoryScreen';
import { RegionScreen } from '../screens/RegionScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SharedListScreen } from '../screens/SharedListScreen';
import { DeferredScreen } from './DeferredScreen';
import { createLinking } from './linking';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 the back swipe starts anywhere by default, which would fight scrubbing a chart.
  fullScreenGestureEnabled: false,
};

export function RootNavigator() {
  const { api } = useServices();
  const { background } = useColors();
  const linking = useMemo(() => createLinking(api.baseUrl), [api.baseUrl]);

  // In a browser, price lists open offline only if their screens were downloaded beforehand.
  const isSignedIn = useAccount() !== null;
  useEffect(() => {
    if (isSignedIn) void Promise.allSettled([import('./accountScreens')]);
  }, [isSignedIn]);

  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ children }) => (
          <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>
        )}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Region" component={RegionScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Catalyst" component={CatalystScreen} />
        <Stack.Screen name="Calculation" component={CalculationScreen} />
        <Stack.Screen name="Calculator" component={CalculatorScreen} />
        <Stack.Screen name="PriceHistory" component={PriceHistoryScreen} />
        <Stack.Screen name="SignIn" component={DeferredScreen} />
        <Stack.Screen name="Account" component={DeferredScreen} />
        <Stack.Screen name="PriceLists" component={DeferredScreen} />
        <Stack.Screen name="PriceListEditor" component={DeferredScreen} />
        <Stack.Screen name="AddToPriceList" component={DeferredScreen} />
        <Stack.Screen name="SharedList" component={SharedListScreen} />
        <Stack.Screen name="Buyers" component={BuyersScreen} />
        <Stack.Screen name="Buyer" component={DeferredScreen} />
        <Stack.Screen name="BuyerRegistration" component={DeferredScreen} />
        <Stack.Screen name="Inbox" component={DeferredScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
