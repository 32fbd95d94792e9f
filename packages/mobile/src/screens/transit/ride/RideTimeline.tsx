import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { joinSpokenParts, SpokenGroup } from '../../../components/SpokenGroup';
import { useAccessibility } from '../../../context/AccessibilityContext';
import { useTheme } from '../../../context/ThemeContext';
import { listCallRows, type CallRow } from '../../../domain/ride/callRows';
import type { RideState } from '../../../domain/ride/types';
import { formatTimeOfDay } from '../../../domain/transit/formatDepartures';
import { useFormatContext } from '../../../hooks/store';
import { spacing } from '../../../theme/metrics';
import { CallMarker, MARKER_SIZE } from './CallMarker';

interface ConnectorProps {
  isFirst?: boolean;
  isLast?: boolean;
  isPassed?: boolean;
  children?: ReactNode;
}

/** The vertical line through one row, with the row's marker on it. */
function Connector({ isFirst, isLast, isPassed, children }: ConnectorProps) {
  const { colors } = useTheme();
  const lineColor = {
    backgroundColor: isPassed ? colors.border : colors.primary,
  };
  return (
    <View style={styles.connector}>
      <View style={[styles.line, !isFirst && lineColor]} />
      {children}
      <View style={[styles.line, !isLast && lineColor]} />
    </View>
  );
}

function TimelineRow({
  row: { call, status, timeMs },
  ...connectorProps
}: ConnectorProps & { row: CallRow }) {
  const format = useFormatContext();
  const { isLargeText } = useAccessibility();
  const statusText =
    status === 'later' ? null : format.t(`ride.screen.call.${status}`);
  const time = status === 'skipped' ? null : formatTimeOfDay(timeMs, format);

  return (
    <SpokenGroup
      label={joinSpokenParts([call.name, statusText, time])}
      style={styles.row}
    >
      <Connector {...connectorProps}>
        <CallMarker status={status} />
      </Connector>
      <View style={[styles.content, !isLargeText && styles.inline]}>
        <View style={!isLargeText && styles.fill}>
          <AppText variant={status === 'later' ? 'body' : 'headline'}>
            {call.name}
          </AppText>
          {statusText && <AppText variant="secondary">{statusText}</AppText>}
        </View>
        <AppText variant={status === 'later' ? 'secondary' : 'bodyStrong'}>
          {time}
        </AppText>
      </View>
    </SpokenGroup>
  );
}

export function RideTimeline({ ride }: { ride: RideState }) {
  const { t } = useTranslation();
  const rows = listCallRows(ride);
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        // Index keys keep a focused row mounted as the stops advance.
        <Fragment key={index}>
          <TimelineRow
            row={row}
            isPassed={row.status === 'passed' || ride.status === 'arrived'}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
          />
          {row.omittedCount > 0 && (
            <View style={styles.row}>
              <Connector isPassed={row.status === 'passed'} />
              <AppText variant="secondary">
                {t('ride.screen.moreStops', { count: row.omittedCount })}
              </AppText>
            </View>
          )}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.md },
  connector: { width: MARKER_SIZE, alignItems: 'center' },
  line: { flex: 1, width: 6 },
  content: { flex: 1, paddingVertical: spacing.md },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
