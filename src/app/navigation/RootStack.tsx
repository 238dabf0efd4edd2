import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SignInCodeScreen, SignInScreen } from '@features/account';
import { CityPickerScreen } from '@features/browse';
import {
  BadgesScreen,
  MealFormScreen,
  MealPlacePickerScreen,
} from '@features/meals';
import { OfflineCitiesScreen } from '@features/packs';
import { ReportScreen } from '@features/reports';
import { LargeCardScreen, RestaurantScreen } from '@features/restaurant';
import { DataSourcesScreen, PrivacyScreen } from '@features/settings';
import { useServices } from '@hooks/useServices';
import { useTheme } from '../theme';
import type { StackRoutes } from './routes';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const RootStack = () => {
  const { views } = useServices();
  const { scheme, colors } = useTheme();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = {
    ...base,
    colors: { ...base.colors, background: colors.page },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, ...views.stackOptions }}
        screenLayout={views.screenLayout}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="CityPicker" component={CityPickerScreen} />
        <Stack.Screen name="Restaurant" component={RestaurantScreen} />
        <Stack.Screen name="LargeCard" component={LargeCardScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="OfflineCities" component={OfflineCitiesScreen} />
        <Stack.Screen name="DataSources" component={DataSourcesScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        <Stack.Screen
          name="MealPlacePicker"
          component={MealPlacePickerScreen}
        />
        <Stack.Screen name="MealForm" component={MealFormScreen} />
        <Stack.Screen name="Badges" component={BadgesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootStack;
