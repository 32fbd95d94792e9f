import type { Place } from '@shoreline/shared';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Icon } from '../../components/Icon';
import { FilledBookmarkIcon } from '../../components/icons/customIcons';
import { MapSheetScreen } from '../../components/MapSheetScreen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { useAccessibility } from '../../context/AccessibilityContext';
import { useTheme } from '../../context/ThemeContext';
import {
  formatArrivalHeading,
  formatArrivalStatus,
  formatArrivalWarning,
} from '../../domain/guidance/wording/formatArrival';
import { formatUnguidedEnd } from '../../domain/transit/formatRideNotices';
import {
  useAppDispatch,
  useAppSelector,
  useFormatContext,
} from '../../hooks/store';
import { useSavePlace } from '../../hooks/store/useSavePlace';
import { selectFinalLegGuidance } from '../../store/features/guidance/slice';
import { reportNotArrived } from '../../store/features/guidance/thunks';
import {
  selectJourney,
  selectUnguidedEndLeg,
} from '../../store/features/journey/slice';
import { selectSavedPlaceByPlaceId } from '../../store/features/savedPlaces/slice';
import { endJourney } from '../../store/workflows/journey/thunks';
import { radii, spacing } from '../../theme/metrics';
import { ReopenStepsButton } from '../transit/ReopenStepsButton';
import { ArrivalDetails } from './ArrivalDetails';
import { JourneyTotals } from './JourneyTotals';
import { useArrivalMap } from './useGuidanceMap';

const BADGE_SIZE = 64;

function ArrivalHeading({ name }: { name: string }) {
  const format = useFormatContext();
  const walk = useAppSelector(selectFinalLegGuidance);
  const isShortOfDestination = Boolean(
    useAppSelector(selectUnguidedEndLeg)?.unguidedEndM
  );
  const { colors } = useTheme();
  const { isLargeText } = useAccessibility();
  return (
    <View style={styles.heading}>
      {!isLargeText && (
        <View style={[styles.badge, { backgroundColor: colors.accent }]}>
          <Icon icon={Flag} size={BADGE_SIZE / 2} color="onAccent" />
        </View>
      )}
      <View style={styles.headingText}>
        <AppText aria-hidden variant="secondary">
          {isShortOfDestination
            ? format.t('guidance.arrival.nearHeading')
            : formatArrivalHeading(walk, format)}
        </AppText>
        <ScreenHeading
          variant="title"
          aria-label={
            isShortOfDestination
              ? format.t('guidance.speech.arrivedNearby', { name })
              : formatArrivalStatus(walk, name, format)
          }
        >
          {name}
        </ScreenHeading>
      </View>
    </View>
  );
}

function SavePlaceButton({ place }: { place: Place }) {
  const { t } = useTranslation();
  const { isSaved, onSave } = useSavePlace(place);
  return (
    <Button
      icon={isSaved ? FilledBookmarkIcon : Bookmark}
      label={t(isSaved ? 'guidance.arrival.saved' : 'guidance.arrival.save')}
      isDisabled={isSaved}
      onPress={onSave}
    />
  );
}

function ArrivalContent({ destination }: { destination: Place }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const format = useFormatContext();
  const map = useArrivalMap(destination);
  const walk = useAppSelector(selectFinalLegGuidance);
  const savedPlace = useAppSelector(state =>
    selectSavedPlaceByPlaceId(state, destination.id)
  );
  const note = savedPlace?.note ?? '';
  const rideLeg = useAppSelector(selectUnguidedEndLeg);
  const warning = rideLeg
    ? formatUnguidedEnd(rideLeg, { ...format, isWritten: true })
    : walk && formatArrivalWarning(walk, format);
  const { isLargeText } = useAccessibility();
  const closeSummary = () => dispatch(endJourney());
  const doneButton = (
    <Button
      variant={savedPlace ? 'primary' : 'secondary'}
      label={t('common.done')}
      onPress={closeSummary}
    />
  );
  const actions = (
    <>
      <SavePlaceButton place={destination} />
      <ButtonRow>
        {walk && (
          <Button
            variant="secondary"
            label={t('guidance.arrival.notThere')}
            hint={t('guidance.arrival.notThereHint')}
            onPress={() => dispatch(reportNotArrived())}
          />
        )}
        {!isLargeText && doneButton}
      </ButtonRow>
    </>
  );

  // At large text, only Done stays fixed.
  return (
    <MapSheetScreen
      hasHeader
      map={map}
      fitsContent
      onBack={closeSummary}
      footer={isLargeText ? doneButton : actions}
    >
      <ArrivalHeading name={destination.name} />
      {warning ? <Banner title={warning} /> : null}
      <ArrivalDetails note={note} />
      <JourneyTotals />
      <ReopenStepsButton />
      {isLargeText && actions}
    </MapSheetScreen>
  );
}

export function ArrivalScreen() {
  const { destination } = useAppSelector(selectJourney);
  return destination && <ArrivalContent destination={destination} />;
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headingText: { flex: 1 },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
