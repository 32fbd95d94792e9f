import { App } from '@shoreline/mobile/App';
import { useSyncExternalStore } from 'react';
import type { Simulator } from './createSimulator';

export function Phone({ simulator }: { simulator: Simulator }) {
  const { lifecycle } = simulator.platform;
  const isVisible = useSyncExternalStore(
    lifecycle.onVisibilityChange,
    lifecycle.isVisible
  );
  return (
    <main className="phone">
      <App runtime={simulator.runtime} />
      {!isVisible && <div className="lock-screen">The phone is locked</div>}
    </main>
  );
}
