import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ChargeScreen } from '../screens/Charge/ChargeScreen';
import { CustomersScreen } from '../screens/Customers/CustomersScreen';
import { LinksScreen } from '../screens/Links/LinksScreen';
import { MoreScreen } from '../screens/Settings/MoreScreen';
import { TransactionsScreen } from '../screens/Transactions/TransactionsScreen';
import { backgroundTasks } from './memberScreens';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

export function HomeTabs() {
  return (
    <>
      <Tabs.Navigator
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="Charge" component={ChargeScreen} />
        <Tabs.Screen name="Links" component={LinksScreen} />
        <Tabs.Screen name="Transactions" component={TransactionsScreen} />
        <Tabs.Screen name="Customers" component={CustomersScreen} />
        <Tabs.Screen name="More" component={MoreScreen} />
      </Tabs.Navigator>
      {backgroundTasks.map((BackgroundTask, index) => (
        <BackgroundTask key={index} />
      ))}
    </>
  );
}
