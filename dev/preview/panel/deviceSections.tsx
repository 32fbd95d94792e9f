import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '@shoreline/mobile/src/platform/permissions';
import type { Simulator } from '../createSimulator';
import { reinstallApp } from '../phoneStorage';
import { Checkbox, Section, Select } from './fields';

const FONT_SCALES = [1, 1.15, 1.3, 1.5, 2];
const CANE_BATTERY_LEVELS_PCT = [72, 30, 14, 5];
const OBSTACLE_DISTANCE_CM = 80;
const HEADSET_PRESS_LABELS = ['One press', 'Two presses', 'Three presses'];
const PERMISSION_STATUSES: PermissionStatus[] = [
  'granted',
  'denied',
  'blocked',
];
const PERMISSION_LABELS: Record<PermissionName, string> = {
  location: 'Location',
  backgroundLocation: 'Background location',
  microphone: 'Microphone',
  bluetooth: 'Bluetooth',
  notifications: 'Notifications',
  accessibilityService: 'Accessibility service',
};

export function PhoneSection({ platform, setFontScale }: Simulator) {
  const { connectivity, deviceInfo, lifecycle, screenReader } = platform;
  return (
    <Section title="Phone">
      <div className="buttons">
        <Checkbox
          label="Locked"
          onChange={isLocked => lifecycle.setVisible(!isLocked)}
        />
        <Checkbox
          label="No network"
          onChange={isOffline => connectivity.setOnline(!isOffline)}
        />
        <Checkbox label="Screen reader" onChange={screenReader.setEnabled} />
      </div>
      <Select
        label="Text size"
        options={FONT_SCALES}
        value={deviceInfo.getFontScale()}
        formatOption={scale => `${Math.round(scale * 100)}%`}
        onChange={setFontScale}
      />
      <Select
        label="System"
        options={['ios', 'android']}
        value={deviceInfo.os}
        formatOption={os => (os === 'ios' ? 'iOS' : 'Android')}
        onChange={os => window.location.assign(`?os=${os}`)}
      />
      <button onClick={reinstallApp}>Reinstall</button>
    </Section>
  );
}

export function CaneSection({ platform: { caneLink } }: Simulator) {
  return (
    <Section title="Smart cane">
      {!caneLink.isConnected() && <p>Pair it in the app, under Settings.</p>}
      <fieldset className="buttons" disabled={!caneLink.isConnected()}>
        <button
          onClick={() => caneLink.emitObstacle('head', OBSTACLE_DISTANCE_CM)}
        >
          Head obstacle
        </button>
        <button
          onClick={() => caneLink.emitObstacle('ground', OBSTACLE_DISTANCE_CM)}
        >
          Ground obstacle
        </button>
        <button onClick={() => caneLink.emitButton('press')}>
          Press button
        </button>
        <button onClick={() => caneLink.emitButton('hold')}>Hold button</button>
      </fieldset>
      <Checkbox
        label="Out of range"
        onChange={isOutOfRange => caneLink.setInRange(!isOutOfRange)}
      />
      <Checkbox
        label="Bluetooth off"
        onChange={isOff => caneLink.setBluetoothPoweredOn(!isOff)}
      />
      <Select
        label="Cane battery"
        options={CANE_BATTERY_LEVELS_PCT}
        value={CANE_BATTERY_LEVELS_PCT[0]}
        formatOption={levelPct => `${levelPct}%`}
        onChange={caneLink.setBatteryPct}
      />
    </Section>
  );
}

export function HeadsetSection({ platform: { headset } }: Simulator) {
  return (
    <Section title="Headset">
      {!headset.isActive() && (
        <p>Turn it on in the app, then start a journey.</p>
      )}
      <fieldset className="buttons" disabled={!headset.isActive()}>
        {HEADSET_PRESS_LABELS.map((label, index) => (
          <button key={label} onClick={() => headset.emitPress(index + 1)}>
            {label}
          </button>
        ))}
      </fieldset>
    </Section>
  );
}

export function PermissionSection({
  platform: { permissions },
  setPermission,
}: Simulator) {
  return (
    <Section title="System permissions">
      {PERMISSION_NAMES.filter(
        name => permissions.getStatus(name) !== 'unsupported'
      ).map(name => (
        <Select<PermissionStatus>
          key={name}
          label={PERMISSION_LABELS[name]}
          options={
            name === 'location'
              ? [...PERMISSION_STATUSES, 'approximate']
              : PERMISSION_STATUSES
          }
          value={permissions.getStatus(name)}
          onChange={status => setPermission(name, status)}
        />
      ))}
    </Section>
  );
}
