import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {OverlayProvider} from '../components/overlay';
import {useClockSync} from '../hooks/useClockSync';
import {ToolRankingScreen} from '../screens/costs/ToolRankingScreen';
import {EntryFormScreen} from '../screens/journal/EntryFormScreen';
import {ToolJournalScreen} from '../screens/journal/ToolJournalScreen';
import {OrderDetailScreen} from '../screens/orders/OrderDetailScreen';
import {OrderFormScreen} from '../screens/orders/OrderFormScreen';
import {ToolOrdersScreen} from '../screens/orders/ToolOrdersScreen';
import {PartDetailScreen} from '../screens/parts/PartDetailScreen';
import {PartFormScreen} from '../screens/parts/PartFormScreen';
import {PurchasesScreen} from '../screens/parts/PurchasesScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {SignalsScreen} from '../screens/signals/SignalsScreen';
import {ToolDetailScreen} from '../screens/tools/ToolDetailScreen';
import {ToolFormScreen} from '../screens/tools/ToolFormScreen';
import {useTheme} from '../theme';
import {TabNavigator} from './TabNavigator';
import type {RootStackParamList} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactNode {
  const {isDark, background} = useTheme();
  const isMotionReduced = useReducedMotion();
  useClockSync();

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{
        ...baseTheme,
        colors: {...baseTheme.colors, background: background[2]},
      }}>
      <OverlayProvider>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            animation: isMotionReduced ? 'fade' : 'default',
          }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="ToolDetail" component={ToolDetailScreen} />
          <Stack.Screen name="ToolForm" component={ToolFormScreen} />
          <Stack.Screen name="ToolJournal" component={ToolJournalScreen} />
          <Stack.Screen name="EntryForm" component={EntryFormScreen} />
          <Stack.Screen name="ToolOrders" component={ToolOrdersScreen} />
          <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
          <Stack.Screen name="OrderForm" component={OrderFormScreen} />
          <Stack.Screen name="PartDetail" component={PartDetailScreen} />
          <Stack.Screen name="PartForm" component={PartFormScreen} />
          <Stack.Screen name="Purchases" component={PurchasesScreen} />
          <Stack.Screen name="ToolRanking" component={ToolRankingScreen} />
          <Stack.Screen name="Signals" component={SignalsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Navigator>
      </OverlayProvider>
    </NavigationContainer>
  );
}
