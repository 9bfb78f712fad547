import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useServices } from '../context/services';
import { useColors } from '../context/theme';
import { AccountScreen } from '../screens/AccountScreen';
import { AddToPriceListScreen } from '../screens/AddToPriceListScreen';
import { BuyerRegistrationScreen } from '../screens/BuyerRegistrationScreen';
import { BuyerScreen } from '../screens/BuyerScreen';
import { BuyersScreen } from '../screens/BuyersScreen';
import { CalculationScreen } from '../screens/CalculationScreen';
import { CalculatorScreen } from '../screens/CalculatorScreen';
import { CatalystScreen } from '../screens/CatalystScreen';
import { CrashScreen } from '../screens/CrashScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { InboxScreen } from '../screens/InboxScreen';
import { PriceHistoryScreen } from '../screens/PriceHistoryScreen';
import { PriceListEditorScreen } from '../screens/PriceListEditorScreen';
import { PriceListsScreen } from '../screens/PriceListsScreen';
import { RegionScreen } from '../screens/RegionScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SharedListScreen } from '../screens/SharedListScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { WatchlistScreen } from '../screens/WatchlistScreen';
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
        <Stack.Screen name="Watchlist" component={WatchlistScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="PriceLists" component={PriceListsScreen} />
        <Stack.Screen name="PriceListEditor" component={PriceListEditorScreen} />
        <Stack.Screen name="AddToPriceList" component={AddToPriceListScreen} />
        <Stack.Screen name="SharedList" component={SharedListScreen} />
        <Stack.Screen name="Buyers" component={BuyersScreen} />
        <Stack.Screen name="Buyer" component={BuyerScreen} />
        <Stack.Screen name="BuyerRegistration" component={BuyerRegistrationScreen} />
        <Stack.Screen name="Inbox" component={InboxScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
