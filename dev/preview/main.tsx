import { createRoot } from 'react-dom/client';
import { createSimulator } from './createSimulator';
import { launchOptionsSchema } from './launchOptions';
import { SimulatorPanel } from './panel/SimulatorPanel';
import { Phone } from './Phone';

const query = Object.fromEntries(new URLSearchParams(window.location.search));
const simulator = await createSimulator(launchOptionsSchema.parse(query));
window.simulator = simulator;

createRoot(document.getElementById('root') as HTMLElement).render(
  <>
    <Phone simulator={simulator} />
    <SimulatorPanel simulator={simulator} />
  </>
);
