import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAccessibility } from '../../context/AccessibilityContext';
import { useTheme } from '../../context/ThemeContext';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useEndJourneyDialog } from '../../hooks/store/useJourneyDialogs';
import { selectJourney } from '../../store/features/journey/slice';
import { formatJourneyStatus } from '../../store/workflows/journey/formatJourneyStatus';
import { showJourney } from '../../store/workflows/journey/legs';
import { resumeJourney } from '../../store/workflows/journey/thunks';
import { radii, spacing, targets } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { joinSpokenParts, SpokenGroup } from '../SpokenGroup';
import { Touchable } from '../Touchable';

function JourneyIcon() {
  const { colors } = useTheme();
  return (
    <View style={[styles.icon, { backgroundColor: colors.heroFill }]}>
      <Icon icon={Navigation} size={20} color="accent" />
    </View>
  );
}

interface JourneyLinesProps {
  caption: string;
  title: string;
  /** The only line at large text, which limits the height of the bar. */
  shortTitle: string;
}

function JourneyLines({ caption, title, shortTitle }: JourneyLinesProps) {
  const { isLargeText } = useAccessibility();
  if (isLargeText) {
    return (
      <AppText
        variant="label"
        color="onHero"
        numberOfLines={1}
        style={styles.fill}
      >
        {shortTitle}
      </AppText>
    );
  }
  return (
    <>
      <JourneyIcon />
      <View style={styles.fill}>
        {caption ? (
          <AppText variant="secondary" color="onHeroSecondary">
            {caption}
          </AppText>
        ) : null}
        <AppText variant="bodyStrong" color="onHero">
          {title}
        </AppText>
      </View>
    </>
  );
}

function ResumeOffer({ name }: { name: string }) {
  const { t } = useTranslation();
  const { isLargeText } = useAccessibility();
  const dispatch = useAppDispatch();
  const confirmEnd = useEndJourneyDialog('guidance');

  return (
    <View style={styles.offer}>
      <SpokenGroup
        label={t('journey.interrupted', { name })}
        style={styles.row}
      >
        <JourneyLines
          caption={t('navigate.journeyBar.interrupted')}
          title={name}
          shortTitle={name}
        />
      </SpokenGroup>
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
            onPress={confirmEnd}
          />
        </View>
      </View>
    </View>
  );
}

function JourneyStatus({ name }: { name?: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { title, body } = useAppSelector(
    state => formatJourneyStatus(state, t),
    shallowEqual
  );
  // The label omits the status, which a screen reader would repeat over guidance at each change.
  return (
    <Touchable
      role="button"
      aria-label={joinSpokenParts([t('journey.return'), name])}
      onPress={() => dispatch(showJourney())}
      style={[styles.row, styles.status]}
    >
      <JourneyLines
        caption={body}
        title={title}
        shortTitle={t('navigate.journeyBar.current')}
      />
      <Icon icon={ChevronRight} color="onHero" isScaled />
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
        <ResumeOffer name={destination.name} />
      ) : (
        <JourneyStatus name={destination?.name} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  offer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: {
    minHeight: targets.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  icon: { padding: spacing.md, borderRadius: radii.pill },
  fill: { flex: 1 },
});
