import type { PlaceSummary } from '@cheap-eats/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export interface PlaceRef {
  cityId: string;
  restaurantId: string;
}

/** Names a place without needing its city to be loaded. */
export interface NamedPlace {
  restaurantId: string;
  place: PlaceSummary;
}

/** Where signing in leads on to, in place of going back. */
interface AfterSignIn {
  name: 'MealForm';
  params: NamedPlace;
}

export type TabRoutes = {
  Map: { showPlace: PlaceRef } | undefined;
  List: undefined;
  Saved: undefined;
  Meals: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  CityPicker: undefined;
  Restaurant: PlaceRef;
  LargeCard: PlaceRef;
  Report: NamedPlace;
  OfflineCities: undefined;
  DataSources: undefined;
  Privacy: undefined;
  SignIn: { next?: AfterSignIn } | undefined;
  SignInCode: { email: string };
  MealPlacePicker: undefined;
  MealForm: NamedPlace | { mealId: string };
  Badges: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
