import {
  formatFeatureDetail,
  formatFeatureTitle,
  type Feature,
} from '@shoreline/shared';
import LogOut from 'lucide-react-native/icons/log-out';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconComponent } from '../../../components/Icon';
import {
  FEATURE_ICONS,
  MANEUVER_ICONS,
  TRANSIT_MODE_ICONS,
} from '../../../components/icons/routeIcons';
import { IconTile } from '../../../components/IconTile';
import { LineBadge } from '../../../components/LineBadge';
import { SpokenGroup } from '../../../components/SpokenGroup';
import { useAccessibility } from '../../../context/AccessibilityContext';
import { useTheme } from '../../../context/ThemeContext';
import {
  getFeatureContext,
  type PreviewRow,
} from '../../../domain/routes/routePreview';
import { useAppSelector, useFormatContext } from '../../../hooks/store';
import {
  selectIsReadingRow,
  type RowPosition,
} from '../../../store/features/routeOptions/readAloud';
import { radii, spacing } from '../../../theme/metrics';

function getActionIcon({ action }: PreviewRow): IconComponent {
  if (action.type === 'walk') return MANEUVER_ICONS[action.maneuver];
  if (action.type === 'station') return FEATURE_ICONS.entrance;
  return action.type === 'board'
    ? TRANSIT_MODE_ICONS[action.line.mode]
    : LogOut;
}

function FeatureNote({ feature }: { feature: Feature }) {
  const { colors } = useTheme();
  const { isLargeText } = useAccessibility();
  const context = getFeatureContext(useFormatContext());
  const detail = formatFeatureDetail(feature, context);
  return (
    <View
      style={[
        styles.feature,
        !isLargeText && styles.inline,
        { backgroundColor: colors.fill },
      ]}
    >
      <Icon icon={FEATURE_ICONS[feature.type]} size={20} isScaled />
      <View style={styles.featureText}>
        <AppText variant="label">
          {formatFeatureTitle(feature, context)}
        </AppText>
        {detail ? <AppText variant="secondary">{detail}</AppText> : null}
      </View>
    </View>
  );
}

export function StepRow({
  row,
  spokenLabel,
  ...position
}: RowPosition & { row: PreviewRow; spokenLabel: string }) {
  const { isLargeText } = useAccessibility();
  const isBeingRead = useAppSelector(state =>
    selectIsReadingRow(state, position)
  );
  const { action, title, details, features } = row;

  return (
    <SpokenGroup
      label={spokenLabel}
      style={[styles.row, !isLargeText && styles.inline]}
    >
      {isBeingRead ? (
        <IconTile icon={Volume2} tone="solid" />
      ) : (
        <IconTile icon={getActionIcon(row)} />
      )}
      <View style={!isLargeText && styles.fill}>
        {action.type === 'board' && (
          <View style={styles.badge}>
            <LineBadge
              line={action.line.line}
              color={action.line.color}
              size="small"
            />
          </View>
        )}
        <AppText variant="headline">{title}</AppText>
        {details.map((detail, index) => (
          <AppText key={index} variant="secondary" style={styles.detail}>
            {detail}
          </AppText>
        ))}
        {features.map((feature, index) => (
          <FeatureNote key={index} feature={feature} />
        ))}
      </View>
    </SpokenGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  inline: { flexDirection: 'row' },
  fill: { flex: 1 },
  badge: { alignItems: 'flex-start', marginBottom: spacing.xs },
  detail: { marginTop: spacing.xs },
  feature: {
    columnGap: spacing.sm,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.chip,
  },
  featureText: { flexShrink: 1 },
});
