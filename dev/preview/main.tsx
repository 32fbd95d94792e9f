import { createRoot } from 'react-dom/client';
import { createSimulator } from './createSimulator';
import { launchOptionsSchema } from './launchOptions';
import { SimulatorPanel } from './panel/SimulatorPanel';
import { Phone } from './Phone';

/** Mounts a simulator with the page's URL parameters, and returns the function that unmounts it. */
async function mountSimulator(): Promise<() => Promise<void>> {
  const query = Object.fromEntries(new URLSearchParams(window.location.search));
  const abortController = new AbortController();
  const simulator = await createSimulator(
    launchOptionsSchema.parse(query),
    abortController.signal
  );
  const root = createRoot(document.getElementById('root') as HTMLElement);
  root.render(
    <>
      <Phone simulator={simulator} />
      <SimulatorPanel simulator={simulator} />
    </>
  );
  window.simulator = simulator;

  return async () => {
    root.unmount();
    abortController.abort();
    // A late response or write would otherwise reach the next simulator's storage.
    await simulator.waitForRequests();
    await simulator.runtime.flushStorage();
  };
}

let unmountSimulator = await mountSimulator();

window.resetSimulator = async query => {
  await unmountSimulator();
  localStorage.clear();
  window.history.replaceState(null, '', `?${query}`);
  unmountSimulator = await mountSimulator();
};
