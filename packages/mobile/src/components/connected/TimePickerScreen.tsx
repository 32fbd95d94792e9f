import { capitalizeText } from '@shoreline/shared';
import { useState } from 'react';
import {
  formatDayName,
  formatTimeChoice,
  formatTimeOfDay,
  getClockValues,
} from '../../domain/time/formatTime';
import {
  getTimeOnDay,
  toEpochMs,
  toLocalTime,
  type LocalTime,
  type TimeChoice,
  type TimeType,
} from '../../domain/time/localTime';
import { useFormatContext } from '../../hooks/store';
import { useTime } from '../../hooks/store/useDeviceState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { Screen } from '../Screen';
import { SegmentedControl } from '../SegmentedControl';
import { joinSpokenParts } from '../SpokenGroup';
import { StepperSlider } from '../StepperSlider';
import { TimeZoneNotice } from './TimeZoneNotice';

const CLOCK_INTERVAL_MS = 10_000;
const MINUTE_STEP = 5;
const DEFAULT_ROUNDING_MS = 30 * 60_000;
/** A later day could not be named by its weekday alone. */
const MAX_DAY_OFFSET = 6;

interface TimeFieldProps {
  value: LocalTime;
  onChange: (value: LocalTime) => void;
}

function DayField({
  value,
  wallTimeMs,
  onChange,
}: TimeFieldProps & { wallTimeMs: number }) {
  const context = useFormatContext();
  const today = toLocalTime(wallTimeMs, context.timeZone).day;
  const timeMs = toEpochMs(value, context.timeZone);
  return (
    <StepperSlider
      label={context.t('time.picker.day')}
      value={value.day}
      min={today}
      max={today + MAX_DAY_OFFSET}
      step={1}
      valueText={capitalizeText(formatDayName(timeMs, wallTimeMs, context))}
      onChange={day => onChange({ ...value, day })}
    />
  );
}

function ClockFields({ value, onChange }: TimeFieldProps) {
  const context = useFormatContext();
  const { t, timeZone } = context;
  const hour = Math.floor(value.minuteOfDay / 60);
  const minute = value.minuteOfDay % 60;
  const clockValues = getClockValues(value.minuteOfDay, context);
  const setClock = (newHour: number, newMinute: number) =>
    onChange({ ...value, minuteOfDay: newHour * 60 + newMinute });
  return (
    <>
      <StepperSlider
        label={t('time.picker.hour')}
        value={hour}
        min={0}
        max={23}
        step={1}
        valueText={t('time.hour', clockValues)}
        onChange={newHour => setClock(newHour, minute)}
      />
      <StepperSlider
        label={t('time.picker.minutes')}
        value={minute}
        min={0}
        max={60 - MINUTE_STEP}
        step={MINUTE_STEP}
        valueText={clockValues.minute}
        spokenValue={formatTimeOfDay(toEpochMs(value, timeZone), context)}
        onChange={newMinute => setClock(hour, newMinute)}
      />
    </>
  );
}

/** Returns the chosen time on the grid of the minute field, or else a half hour that is at least 30 minutes away. */
function getInitialTimeMs(
  choice: TimeChoice | null,
  wallTimeMs: number
): number {
  return choice
    ? choice.timeMs - (choice.timeMs % (MINUTE_STEP * 60_000))
    : (Math.ceil(wallTimeMs / DEFAULT_ROUNDING_MS) + 1) * DEFAULT_ROUNDING_MS;
}

interface TimePickerProps<Type extends TimeType> {
  types: Type[];
  /** Null is now. */
  initialChoice: TimeChoice<Type> | null;
  onDone: (choice: TimeChoice<Type> | null) => void;
}

/** Each field has buttons and screen reader actions, so that none needs a drag. */
export function TimePickerScreen<Type extends TimeType>({
  types,
  initialChoice,
  onDone,
}: TimePickerProps<Type>) {
  const context = useFormatContext();
  const { t, timeZone } = context;
  const { wallTimeMs } = useTime(CLOCK_INTERVAL_MS);
  const [type, setType] = useState<Type | 'now'>(initialChoice?.type ?? 'now');
  const [initialTimeMs] = useState(() =>
    getInitialTimeMs(initialChoice, wallTimeMs)
  );
  const [editedTime, setEditedTime] = useState<LocalTime | null>(null);

  const value = editedTime ?? toLocalTime(initialTimeMs, timeZone);
  const hasClock = type === 'departAt' || type === 'arriveBy';
  const timeMs = hasClock
    ? toEpochMs(value, timeZone)
    : getTimeOnDay(value.day, wallTimeMs, timeZone);
  const choice = type === 'now' ? null : { type, timeMs };
  const summary = choice
    ? formatTimeChoice(choice, wallTimeMs, context)
    : t('time.button.now');
  const error =
    hasClock && timeMs <= wallTimeMs ? t('time.picker.passed') : null;
  useAnnouncement(editedTime && joinSpokenParts([summary, error]));

  const options = (['now', ...types] as const).map(option => ({
    value: option,
    label: t(`time.picker.types.${option as TimeType | 'now'}`),
  }));
  return (
    <Screen
      title={t('time.picker.title')}
      pinnedAction={
        <Button
          label={t('common.done')}
          hint={error ?? summary}
          isDisabled={error !== null}
          onPress={() => onDone(choice)}
        />
      }
    >
      <Card surface="hero">
        <AppText variant="title" color="onHero" isCentered>
          {summary}
        </AppText>
      </Card>
      <SegmentedControl
        label={t('time.picker.type')}
        options={options}
        value={type}
        onChange={setType}
      />
      {choice && (
        <Card>
          <DayField
            value={value}
            wallTimeMs={wallTimeMs}
            onChange={setEditedTime}
          />
          {hasClock && <ClockFields value={value} onChange={setEditedTime} />}
        </Card>
      )}
      {error && <Banner title={error} />}
      {choice && <TimeZoneNotice timeMs={timeMs} />}
    </Screen>
  );
}
