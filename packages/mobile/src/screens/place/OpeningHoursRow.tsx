import { capitalizeText, type PlaceDetails } from '@shoreline/shared';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowContent } from '../../components/RowContent';
import { joinSpokenParts, SpokenGroup } from '../../components/SpokenGroup';
import { Touchable } from '../../components/Touchable';
import { useAccessibility } from '../../context/AccessibilityContext';
import {
  formatDayHours,
  WEEK_DAY_COUNT,
  type HoursContext,
} from '../../domain/places/formatHours';
import { getTimeOnDay, toLocalTime } from '../../domain/time/localTime';
import { spacing } from '../../theme/metrics';

export interface WeekExpansion {
  isWeekExpanded: boolean;
  onToggleWeek: () => void;
}

/** Today's hours. Pressing the row shows those of the week. */
export function OpeningHoursRow({
  details,
  context,
  isWeekExpanded,
  onToggleWeek,
}: WeekExpansion & {
  details: PlaceDetails;
  context: HoursContext;
}) {
  const { t, timeZone, wallTimeMs } = context;
  const { isLargeText } = useAccessibility();
  const today = toLocalTime(wallTimeMs, timeZone).day;
  const week = Array.from({ length: WEEK_DAY_COUNT }, (_, dayOffset) =>
    formatDayHours(
      details,
      getTimeOnDay(today + dayOffset, wallTimeMs, timeZone),
      context
    )
  ).filter(dayHours => dayHours !== null);
  const title = t('place.hours.title');

  if (week.length === 0)
    return (
      <ListRow
        icon={CalendarClock}
        title={title}
        subtitle={t(
          `place.hours.${details.openingHours ? 'unreadable' : 'notMapped'}`
        )}
      />
    );

  const subtitle = t('place.hours.day', week[0]);
  return (
    <>
      <Touchable
        role="button"
        aria-label={joinSpokenParts([title, subtitle])}
        aria-expanded={isWeekExpanded}
        accessibilityHint={t('place.hours.showWeek')}
        onPress={onToggleWeek}
        style={styles.row}
      >
        <RowContent icon={CalendarClock} title={title} subtitle={subtitle} />
        <Icon
          icon={isWeekExpanded ? ChevronDown : ChevronRight}
          color="textSecondary"
        />
      </Touchable>
      {isWeekExpanded && (
        <View style={styles.week}>
          {week.map(({ day, hours }) => (
            <SpokenGroup
              key={day}
              label={joinSpokenParts([day, hours])}
              style={!isLargeText && styles.day}
            >
              <AppText
                variant="bodyStrong"
                style={!isLargeText && styles.dayName}
              >
                {day}
              </AppText>
              <AppText style={!isLargeText && styles.hours}>
                {capitalizeText(hours)}
              </AppText>
            </SpokenGroup>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  week: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  day: { flexDirection: 'row', gap: spacing.lg },
  dayName: { flex: 2 },
  hours: { flex: 3, textAlign: 'right' },
});
