import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useAppSelector } from '../hooks/store';
import { AccountScreen } from '../screens/account/AccountScreen';
import { ChangePasswordScreen } from '../screens/account/ChangePasswordScreen';
import { ConfirmEmailScreen } from '../screens/account/ConfirmEmailScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { SubscriptionScreen } from '../screens/account/SubscriptionScreen';
import { EnterCodeScreen } from '../screens/auth/EnterCodeScreen';
import { NewPasswordScreen } from '../screens/auth/NewPasswordScreen';
import { RequestCodeScreen } from '../screens/auth/RequestCodeScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { CaneScreen } from '../screens/cane/CaneScreen';
import { ExploreCategoriesScreen } from '../screens/explore/ExploreCategoriesScreen';
import { IntersectionScreen } from '../screens/explore/IntersectionScreen';
import { FirstUseScreen } from '../screens/firstUse/FirstUseScreen';
import { ArrivalScreen } from '../screens/guidance/ArrivalScreen';
import { GuidanceScreen } from '../screens/guidance/GuidanceScreen';
import { RouteOptionsScreen } from '../screens/navigate/RouteOptionsScreen';
import { RouteOriginScreen } from '../screens/navigate/RouteOriginScreen';
import { RouteStepsScreen } from '../screens/navigate/RouteStepsScreen';
import { RouteTimeScreen } from '../screens/navigate/RouteTimeScreen';
import { SearchScreen } from '../screens/navigate/SearchScreen';
import { PermissionsScreen } from '../screens/permissions/PermissionsScreen';
import { PlaceScreen } from '../screens/place/PlaceScreen';
import { SavedPlaceScreen } from '../screens/saved/SavedPlaceScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { HeadsetScreen } from '../screens/settings/HeadsetScreen';
import { RoutePreferencesScreen } from '../screens/settings/RoutePreferencesScreen';
import { SpeakingVoiceScreen } from '../screens/settings/SpeakingVoiceScreen';
import { DeparturesScreen } from '../screens/transit/DeparturesScreen';
import { DepartureTimeScreen } from '../screens/transit/DepartureTimeScreen';
import { RideDestinationScreen } from '../screens/transit/RideDestinationScreen';
import { RideTrackingScreen } from '../screens/transit/RideTrackingScreen';
import { HelpScreen } from '../screens/voice/HelpScreen';
import {
  selectRootFlow,
  type RootFlow,
} from '../store/workflows/account/selectRootFlow';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREENS_BY_FLOW: Record<RootFlow, ReactNode> = {
  signedOut: (
    <>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="RequestCode" component={RequestCodeScreen} />
      <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </>
  ),
  newPassword: (
    <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
  ),
  firstUse: <Stack.Screen name="FirstUse" component={FirstUseScreen} />,
  main: (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Place" component={PlaceScreen} />
      <Stack.Screen name="RouteOptions" component={RouteOptionsScreen} />
      <Stack.Screen name="RouteOrigin" component={RouteOriginScreen} />
      <Stack.Screen name="RouteTime" component={RouteTimeScreen} />
      <Stack.Screen name="RouteSteps" component={RouteStepsScreen} />
      <Stack.Screen name="Guidance" component={GuidanceScreen} />
      <Stack.Screen name="Arrival" component={ArrivalScreen} />
      <Stack.Screen name="Departures" component={DeparturesScreen} />
      <Stack.Screen name="DepartureTime" component={DepartureTimeScreen} />
      <Stack.Screen name="RideDestination" component={RideDestinationScreen} />
      <Stack.Screen name="RideTracking" component={RideTrackingScreen} />
      <Stack.Screen name="SavedPlace" component={SavedPlaceScreen} />
      <Stack.Screen name="Cane" component={CaneScreen} />
      <Stack.Screen name="Headset" component={HeadsetScreen} />
      <Stack.Screen name="SpeakingVoice" component={SpeakingVoiceScreen} />
      <Stack.Screen
        name="RoutePreferences"
        component={RoutePreferencesScreen}
      />
      <Stack.Screen
        name="ExploreCategories"
        component={ExploreCategoriesScreen}
      />
      <Stack.Screen name="Intersection" component={IntersectionScreen} />
      <Stack.Screen name="Permissions" component={PermissionsScreen} />
      <Stack.Screen name="Subscription" component={SubscriptionScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </>
  ),
};

export function RootNavigator() {
  const flow = useAppSelector(selectRootFlow);
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
      }}
    >
      {SCREENS_BY_FLOW[flow]}
    </Stack.Navigator>
  );
}
