import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type {
  CodeRequest,
  Departure,
  Place,
  TransitStop,
} from '@shoreline/shared';
import type { Approach } from '../domain/explore/intersections';
import type { DepartureTime } from '../domain/transit/departures';

export type TabParamList = {
  Navigate: undefined;
  Explore: undefined;
  Transit: undefined;
  Saved: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignIn: { email: string };
  SignUp: undefined;
  RequestCode: CodeRequest;
  EnterCode: { email: string };
  ResetPassword: { email: string };
  NewPassword: undefined;
  FirstUse: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: { query: string } | undefined;
  Place: { place: Place };
  RouteOptions: undefined;
  RouteOrigin: undefined;
  RouteTime: undefined;
  RouteSteps: undefined;
  Guidance: undefined;
  Arrival: undefined;
  Departures: { stop: TransitStop; time?: DepartureTime | null };
  DepartureTime: { stop: TransitStop; time: DepartureTime | null };
  RideDestination: { departure: Departure };
  RideTracking: undefined;
  SavedPlace: { savedPlaceId: string; focusedField: 'label' | 'note' };

  Cane: undefined;
  Headset: undefined;
  SpeakingVoice: undefined;
  RoutePreferences: undefined;
  ExploreCategories: undefined;
  Intersection: { approach: Approach; headingDeg: number | null };
  Permissions: undefined;
  Subscription: undefined;
  Account: undefined;
  ChangePassword: undefined;
  ConfirmEmail: undefined;
  DeleteAccount: undefined;
  Help: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
