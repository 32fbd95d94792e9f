import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CaneStatusChip } from '../../components/connected/CaneStatusChip';
import {
  useIsVoiceAvailable,
  VoiceButton,
} from '../../components/connected/VoiceButton';
import { MapSheetScreen } from '../../components/MapSheetScreen';
import { SearchButton } from '../../components/SearchButton';
import { useAccessibility } from '../../context/AccessibilityContext';
import { CurrentAddress } from './home/CurrentAddress';
import { PlaceShortcuts } from './home/PlaceShortcuts';
import { useUserMarker } from './useUserMarker';

/** A component of its own, so that a compass update does not re-render `children`. */
function HomeLayout({ children }: { children: ReactNode }) {
  const marker = useUserMarker();
  const isVoiceAvailable = useIsVoiceAvailable();
  const focusPoints = marker.userLocation ? [marker.userLocation] : [];
  return (
    <MapSheetScreen
      map={{ ...marker, focusPoints, lines: [], markers: [] }}
      footer={isVoiceAvailable && <VoiceButton isLarge />}
    >
      {children}
    </MapSheetScreen>
  );
}

export function HomeScreen() {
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
      <PlaceShortcuts />
    </HomeLayout>
  );
}
