import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { JourneyBar } from '../components/connected/JourneyBar';
import { TabBar } from '../components/TabBar';
import { ExploreScreen } from '../screens/explore/ExploreScreen';
import { HomeScreen } from '../screens/navigate/HomeScreen';
import { SavedPlacesScreen } from '../screens/saved/SavedPlacesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TransitStopsScreen } from '../screens/transit/TransitStopsScreen';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return (
    <>
      <JourneyBar />
      <TabBar {...props} />
    </>
  );
}

export function TabNavigator() {
  const { t } = useTranslation();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
      })}
    >
      <Tab.Screen name="Navigate" component={HomeScreen} />
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Transit" component={TransitStopsScreen} />
      <Tab.Screen name="Saved" component={SavedPlacesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
