import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { ListScreen } from '@features/list';
import { MapScreen } from '@features/map';
import { MealLogScreen } from '@features/meals';
import { SavedScreen } from '@features/saved';
import { SettingsScreen } from '@features/settings';
import { useServices } from '@hooks/useServices';
import type { TabRoutes } from './routes';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

const Tabs = () => {
  const { views } = useServices();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
      screenLayout={views.screenLayout}
    >
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="List" component={ListScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
      <Tab.Screen name="Meals" component={MealLogScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
};

export default Tabs;
