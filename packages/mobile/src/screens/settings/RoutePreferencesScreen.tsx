import {
  formatSpokenDistance,
  formatSpokenDuration,
  WALKING_SPEED_MPS,
  walkingPaceSchema,
  type RoutePreferences,
} from '@shoreline/shared';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CrossingIcon, StairsIcon } from '../../components/icons/customIcons';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import {
  useAppDispatch,
  useAppSelector,
  useFormatContext,
} from '../../hooks/store';
import {
  accountSettingsChanged,
  selectAccountSettings,
} from '../../store/core/settings/slice';
import { spacing } from '../../theme/metrics';

const PACE_EXAMPLE_DURATION_SEC = 600;

const SWITCHES = [
  { name: 'avoidStairs', icon: StairsIcon },
  { name: 'preferSignals', icon: CrossingIcon },
] as const;

export function RoutePreferencesScreen() {
  const dispatch = useAppDispatch();
  const context = useFormatContext();
  const { t } = context;
  const preferences = useAppSelector(selectAccountSettings).routePreferences;
  const exampleDistanceM =
    WALKING_SPEED_MPS[preferences.walkingPace] * PACE_EXAMPLE_DURATION_SEC;

  function changePreferences(changes: Partial<RoutePreferences>) {
    dispatch(
      accountSettingsChanged({
        routePreferences: { ...preferences, ...changes },
      })
    );
  }

  return (
    <Screen title={t('settings.links.RoutePreferences')}>
      <ListGroup>
        {SWITCHES.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            title={t(`settings.routePreferences.${name}.title`)}
            subtitle={t(`settings.routePreferences.${name}.subtitle`)}
            isOn={preferences[name]}
            onChange={isOn => changePreferences({ [name]: isOn })}
          />
        ))}
      </ListGroup>
      <AppText variant="secondary" style={styles.remark}>
        {t('settings.routePreferences.remark')}
      </AppText>
      <Card>
        <SegmentedControl
          label={t('settings.routePreferences.pace.label')}
          options={walkingPaceSchema.options.map(value => ({
            value,
            label: t(`settings.routePreferences.pace.names.${value}`),
          }))}
          value={preferences.walkingPace}
          onChange={walkingPace => changePreferences({ walkingPace })}
        />
        <AppText variant="secondary">
          {t('settings.routePreferences.pace.example', {
            distance: formatSpokenDistance(exampleDistanceM, context),
            duration: formatSpokenDuration(PACE_EXAMPLE_DURATION_SEC, t),
          })}
        </AppText>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  remark: { marginBottom: spacing.sm, paddingHorizontal: spacing.xs },
});
