import type { Place } from '@shoreline/shared';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { HeroScreen } from '../../components/HeroScreen';
import { Icon } from '../../components/Icon';
import { FilledBookmarkIcon } from '../../components/icons/customIcons';
import { ScreenHeading } from '../../components/ScreenHeading';
import { useAccessibility } from '../../context/AccessibilityContext';
import { useTheme } from '../../context/ThemeContext';
import {
  formatArrivalHeading,
  formatArrivalStatus,
  formatArrivalWarning,
} from '../../domain/guidance/wording/formatArrival';
import {
  useAppDispatch,
  useAppSelector,
  useFormatContext,
} from '../../hooks/store';
import { useSavePlace } from '../../hooks/store/useSavePlace';
import { selectFinalLegGuidance } from '../../store/features/guidance/slice';
import { selectJourney } from '../../store/features/journey/slice';
import { endJourney } from '../../store/workflows/journey/thunks';
import { radii, spacing } from '../../theme/metrics';
import { EntranceCard } from './EntranceCard';
import { JourneyTotals } from './JourneyTotals';

const BADGE_SIZE = 88;

function ArrivalHero({
  destination: { name, address },
}: {
  destination: Place;
}) {
  const format = useFormatContext();
  const walk = useAppSelector(selectFinalLegGuidance);
  const { colors } = useTheme();
  return (
    <View style={styles.hero}>
      <View style={[styles.badge, { backgroundColor: colors.accent }]}>
        <Icon icon={Flag} size={BADGE_SIZE / 2} color="onAccent" />
      </View>
      <AppText aria-hidden color="onHeroSecondary">
        {formatArrivalHeading(walk, format)}
      </AppText>
      <ScreenHeading
        color="onHero"
        aria-label={formatArrivalStatus(walk, name, format)}
      >
        {name}
      </ScreenHeading>
      {address !== '' && address !== name && (
        <AppText color="onHeroSecondary">{address}</AppText>
      )}
    </View>
  );
}

function ArrivalWarning() {
  const format = useFormatContext();
  const walk = useAppSelector(selectFinalLegGuidance);
  const warning = walk && formatArrivalWarning(walk, format);
  return warning ? <Banner title={warning} /> : null;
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

export function ArrivalScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { destination } = useAppSelector(selectJourney);
  const { isLargeText } = useAccessibility();
  const closeSummary = () => dispatch(endJourney());
  if (!destination) return null;
  const doneButton = (
    <Button
      variant="secondary"
      label={t('common.done')}
      onPress={closeSummary}
    />
  );

  return (
    <HeroScreen
      hero={<ArrivalHero destination={destination} />}
      onBack={closeSummary}
      pinnedAction={doneButton}
      footer={
        <>
          <SavePlaceButton place={destination} />
          {!isLargeText && doneButton}
        </>
      }
    >
      <ArrivalWarning />
      <EntranceCard />
      <JourneyTotals />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.lg,
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    marginBottom: spacing.lg,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
