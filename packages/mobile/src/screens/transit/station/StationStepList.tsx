import { formatWrittenDistance, type StationStep } from '@shoreline/shared';
import Check from 'lucide-react-native/icons/check';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import Footprints from 'lucide-react-native/icons/footprints';
import LogOut from 'lucide-react-native/icons/log-out';
import Ticket from 'lucide-react-native/icons/ticket';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconComponent } from '../../../components/Icon';
import { EscalatorIcon } from '../../../components/icons/customIcons';
import { FEATURE_ICONS } from '../../../components/icons/routeIcons';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { joinSpokenParts, SpokenGroup } from '../../../components/SpokenGroup';
import { useAccessibility } from '../../../context/AccessibilityContext';
import { useTheme } from '../../../context/ThemeContext';
import {
  formatNumberedStep,
  formatStepTitle,
  listStepDetails,
} from '../../../domain/station/formatSteps';
import type { StationState } from '../../../domain/station/types';
import { useAppDispatch, useFormatContext } from '../../../hooks/store';
import { sendStationCommand } from '../../../store/workflows/journey/stationSteps';
import { spacing } from '../../../theme/metrics';

const STEP_ICONS: Record<StationStep['type'], IconComponent> = {
  walkway: Footprints,
  ramp: TriangleRight,
  stairs: FEATURE_ICONS.stairs,
  moving_walkway: ChevronsRight,
  escalator: EscalatorIcon,
  elevator: FEATURE_ICONS.elevator,
  fare_gate: Ticket,
  exit_gate: LogOut,
};

interface StepContent {
  icon: IconComponent;
  title: string;
  subtitle: string[];
  spokenLabel: string;
}

function PreviousStepRow({ title, spokenLabel }: StepContent) {
  const { t } = useFormatContext();
  const dispatch = useAppDispatch();
  const { isLargeText } = useAccessibility();
  return (
    <ListRow
      icon={Check}
      title={title}
      subtitle={t(`station.screen.${isLargeText ? 'previous' : 'done'}`)}
      trailing={!isLargeText && <Icon icon={Undo2} color="primary" />}
      spokenLabel={joinSpokenParts([t('station.screen.previous'), spokenLabel])}
      onPress={() => dispatch(sendStationCommand('previousRequested'))}
    />
  );
}

function CurrentStepRow({ icon, title, subtitle, spokenLabel }: StepContent) {
  const { t } = useFormatContext();
  const { colors } = useTheme();
  const { isLargeText } = useAccessibility();
  return (
    <SpokenGroup
      label={joinSpokenParts([t('station.screen.current'), spokenLabel])}
      style={[styles.currentRow, { backgroundColor: colors.accent }]}
    >
      {!isLargeText && <IconTile icon={icon} tone="neutral" />}
      <View style={styles.text}>
        <AppText variant="headline" color="onAccent">
          {title}
        </AppText>
        {subtitle.map(line => (
          <AppText key={line} variant="secondary" color="onAccent">
            {line}
          </AppText>
        ))}
      </View>
    </SpokenGroup>
  );
}

/** Only the latest finished step is listed, and at large text it comes last, so that the current step needs no scrolling. */
export function StationStepList({ station }: { station: StationState }) {
  const format = useFormatContext();
  const { isLargeText } = useAccessibility();
  const { path, stepIndex } = station;
  const rows = path.steps.map((step, index) => ({
    icon: STEP_ICONS[step.type],
    title: formatStepTitle(step, format, formatWrittenDistance),
    subtitle: listStepDetails(station, index, { ...format, isWritten: true }),
    spokenLabel: formatNumberedStep(station, index, format),
  }));
  const previousRow = stepIndex > 0 && (
    <PreviousStepRow {...rows[stepIndex - 1]} />
  );

  return (
    <ListGroup>
      {!isLargeText && previousRow}
      <CurrentStepRow {...rows[stepIndex]} />
      {rows.slice(stepIndex + 1).map(row => (
        <ListRow
          key={row.spokenLabel}
          {...row}
          subtitle={row.subtitle.slice(0, 1)}
        />
      ))}
      {isLargeText && previousRow}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  currentRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
