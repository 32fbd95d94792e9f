import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useTheme } from '../../context/ThemeContext';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAccessibility } from '../../hooks/useAccessibility';
import { formatJourneyStatus } from '../../store/journey/formatJourneyStatus';
import { showJourney } from '../../store/journey/legs';
import { selectJourney } from '../../store/journey/slice';
import { endJourney, resumeJourney } from '../../store/journey/thunks';
import { spacing, targets } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { joinSpokenParts } from '../joinSpokenParts';
import { Touchable } from '../Touchable';

function ResumeOffer({ destinationName }: { destinationName: string }) {
  const { t } = useTranslation();
  const { isLargeText } = useAccessibility();
  const dispatch = useAppDispatch();
  return (
    <View style={styles.offer}>
      <AppText variant={isLargeText ? 'label' : 'headline'} color="onHero">
        {isLargeText
          ? destinationName
          : t('journey.interrupted', { name: destinationName })}
      </AppText>
      <View style={styles.buttons}>
        <View style={styles.fill}>
          <Button
            variant="accent"
            label={t('journey.resume')}
            onPress={() => dispatch(resumeJourney())}
          />
        </View>
        <View style={!isLargeText && styles.fill}>
          <Button
            variant="heroOutline"
            label={t('journey.end')}
            onPress={() => dispatch(endJourney())}
          />
        </View>
      </View>
    </View>
  );
}

function JourneyStatus() {
  const { t } = useTranslation();
  const { isLargeText } = useAccessibility();
  const dispatch = useAppDispatch();
  const { title, body } = useAppSelector(
    state => formatJourneyStatus(state, t),
    shallowEqual
  );
  return (
    <Touchable
      role="button"
      aria-label={joinSpokenParts([t('journey.return'), title, body])}
      onPress={() => dispatch(showJourney())}
      style={styles.status}
    >
      <Icon icon={Navigation} color="accent" />
      <View style={styles.fill}>
        {isLargeText ? (
          <AppText variant="label" color="onHero">
            {t('journey.return')}
          </AppText>
        ) : (
          <>
            <AppText variant="headline" color="onHero">
              {title}
            </AppText>
            <AppText variant="secondary" color="onHeroSecondary">
              {body}
            </AppText>
          </>
        )}
      </View>
      <Icon icon={ChevronRight} color="onHero" />
    </Touchable>
  );
}

/** Shows a journey above the tabs: its current instruction, or Resume after an app restart. */
export function JourneyBar() {
  const { colors } = useTheme();
  const { status, destination } = useAppSelector(selectJourney);
  if (status === 'idle') return null;

  return (
    <View style={{ backgroundColor: colors.hero }}>
      {status === 'interrupted' && destination ? (
        <ResumeOffer destinationName={destination.name} />
      ) : (
        <JourneyStatus />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: spacing.md, padding: spacing.lg },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: targets.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  fill: { flex: 1 },
});
