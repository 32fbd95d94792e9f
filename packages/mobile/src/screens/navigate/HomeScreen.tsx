import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CaneStatusChip } from '../../components/connected/CaneStatusChip';
import { useHasLocation } from '../../components/connected/LocationNotice';
import {
  useIsVoiceAvailable,
  VoiceButton,
} from '../../components/connected/VoiceButton';
import { MapSheetScreen } from '../../components/MapSheetScreen';
import { SearchButton } from '../../components/SearchButton';
import { useAccessibility } from '../../context/AccessibilityContext';
import { usePlatform } from '../../context/PlatformContext';
import { CategoryShortcuts } from './home/CategoryShortcuts';
import { CurrentAddress } from './home/CurrentAddress';
import { PlaceShortcuts } from './home/PlaceShortcuts';
import { useUserMarker } from './useUserMarker';

const COLLAPSED_FRACTION = 0.78;
/** Leaves room for the location banner above the categories. */
const COLLAPSED_FRACTION_WITHOUT_LOCATION = 0.92;

/** A component of its own, so that a compass update does not re-render `children`. */
function HomeLayout({ children }: { children: ReactNode }) {
  const marker = useUserMarker();
  const isVoiceAvailable = useIsVoiceAvailable();
  const hasLocation = useHasLocation();
  const focusPoints = marker.userLocation ? [marker.userLocation] : [];
  return (
    <MapSheetScreen
      map={{ ...marker, focusPoints, lines: [], markers: [] }}
      fitsContent
      collapsedFraction={
        hasLocation ? COLLAPSED_FRACTION : COLLAPSED_FRACTION_WITHOUT_LOCATION
      }
      footer={isVoiceAvailable && <VoiceButton isLarge />}
    >
      {children}
    </MapSheetScreen>
  );
}

/** Home is mounted for as long as the user is signed in, so a link that arrives earlier opens after sign-in. */
function useGeoLinks(): void {
  const { links } = usePlatform();
  const navigation = useNavigation();
  useEffect(
    () =>
      links.onGeoLink(query =>
        navigation.dispatch(StackActions.push('Search', { query }))
      ),
    [links, navigation]
  );
}

export function HomeScreen() {
  useGeoLinks();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useAccessibility();
  const searchButton = (
    <SearchButton
      label={t('navigate.home.whereTo')}
      onPress={() => navigation.navigate('Search')}
    />
  );

  // At large text the address can fill the sheet, so the search button comes first.
  return (
    <HomeLayout>
      {isLargeText && searchButton}
      <CurrentAddress />
      <CaneStatusChip />
      {!isLargeText && searchButton}
      <CategoryShortcuts />
      <PlaceShortcuts />
    </HomeLayout>
  );
}
