import { selectCurrentLeg } from '@shoreline/mobile/src/store/features/journey/slice';
import type { Simulator } from '../createSimulator';
import { RIDE_INCIDENTS, type RideIncident } from '../passenger';
import { Section, Select, TextForm } from './fields';

const SPEEDS = [0, 1, 2, 5, 10, 30];
const ACCURACIES_M = [5, 20, 60, null];
const COORDINATES_PATTERN = String.raw`\s*-?\d+(\.\d+)?\s*,\s*-?\d+(\.\d+)?\s*`;

export function MovementSection({
  platform: { location },
  runtime,
  speed,
  startLocations,
  traveler,
}: Simulator) {
  const legType = selectCurrentLeg(runtime.store.getState())?.type;
  const position = location.getPosition();

  function moveToText(text: string) {
    const [lat, lon] = text.split(',').map(Number);
    traveler.stopAt({ lat, lon });
  }

  return (
    <Section title="Movement">
      <div className="buttons">
        <button disabled={legType !== 'walk'} onClick={traveler.followJourney}>
          Walk the route
        </button>
        <button disabled={legType !== 'walk'} onClick={traveler.leaveRoute}>
          Leave the route
        </button>
        <button disabled={legType !== 'ride'} onClick={traveler.followJourney}>
          Ride
        </button>
        <button onClick={() => traveler.stopAt(location.getPosition())}>
          Stand still
        </button>
      </div>
      <Select<RideIncident>
        label="Ride incident"
        options={Object.keys(RIDE_INCIDENTS) as RideIncident[]}
        value="none"
        formatOption={incident => RIDE_INCIDENTS[incident]}
        onChange={traveler.setRideIncident}
      />
      <Select
        label="Simulation speed"
        options={SPEEDS}
        value={speed.getValue()}
        formatOption={value => (value === 0 ? 'Stopped' : `${value}×`)}
        onChange={speed.setValue}
      />
      <Select
        label="GPS accuracy"
        options={ACCURACIES_M}
        value={ACCURACIES_M[0]}
        formatOption={value => (value === null ? 'No signal' : `${value} m`)}
        onChange={location.setAccuracyM}
      />
      <Select
        label="Start location"
        options={startLocations}
        value={startLocations[0]}
        formatOption={start => start.regionName}
        onChange={traveler.stopAt}
      />
      <TextForm
        label="Latitude, longitude"
        placeholder={`${position.lat.toFixed(5)}, ${position.lon.toFixed(5)}`}
        pattern={COORDINATES_PATTERN}
        submitLabel="Move"
        onSubmit={moveToText}
      />
    </Section>
  );
}
