import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement, ReactNode} from 'react';
import {CostsScreen} from '../screens/costs/CostsScreen';
import {JournalScreen} from '../screens/journal/JournalScreen';
import {OrdersScreen} from '../screens/orders/OrdersScreen';
import {OverviewScreen} from '../screens/overview/OverviewScreen';
import {PartsScreen} from '../screens/parts/PartsScreen';
import {ToolsScreen} from '../screens/tools/ToolsScreen';
import {TabBar} from './TabBar';
import {TabStoreProvider} from './TabStoreProvider';
import type {TabParamList} from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function renderTabLayout({
  route,
  children,
}: {
  route: {key: string};
  children: ReactNode;
}): ReactElement {
  return <TabStoreProvider routeKey={route.key}>{children}</TabStoreProvider>;
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderTabLayout}
      screenOptions={{headerShown: false}}>
      <Tab.Screen name="Overview" component={OverviewScreen} />
      <Tab.Screen name="Tools" component={ToolsScreen} />
      <Tab.Screen name="Journal" component={JournalScreen} />
      <Tab.Screen name="Orders" component={OrdersScreen} />
      <Tab.Screen name="Parts" component={PartsScreen} />
      <Tab.Screen name="Costs" component={CostsScreen} />
    </Tab.Navigator>
  );
}
