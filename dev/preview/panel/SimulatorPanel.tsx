import { DARK_THEME, LIGHT_THEME } from '@shoreline/mobile/src/theme/themes';
import { useSyncExternalStore } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import type { Simulator } from '../createSimulator';
import { AccountSection } from './AccountSection';
import {
  CaneSection,
  HeadsetSection,
  PermissionSection,
  PhoneSection,
} from './deviceSections';
import { MovementSection } from './MovementSection';
import { SpeechSection } from './SpeechSection';

/** Matches the breakpoint in phone.css. A narrower window shows only the app. */
const MIN_WINDOW_WIDTH = 760;

function Panel({ simulator }: { simulator: Simulator }) {
  const { store } = simulator.runtime;
  // The sections read the app and the fakes directly, so each action renders them again.
  useSyncExternalStore(store.subscribe, store.getState);
  const { colors } = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const colorVariables = Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [`--${name}`, color])
  );

  return (
    <aside className="panel" aria-label="Simulator" style={colorVariables}>
      <div className="column">
        <h2>Simulator</h2>
        <MovementSection {...simulator} />
        <PhoneSection {...simulator} />
        <CaneSection {...simulator} />
        <HeadsetSection {...simulator} />
      </div>
      <div className="column">
        <SpeechSection {...simulator} />
        <AccountSection {...simulator} />
        <PermissionSection {...simulator} />
      </div>
    </aside>
  );
}

export function SimulatorPanel({ simulator }: { simulator: Simulator }) {
  const { width } = useWindowDimensions();
  return width >= MIN_WINDOW_WIDTH && <Panel simulator={simulator} />;
}
