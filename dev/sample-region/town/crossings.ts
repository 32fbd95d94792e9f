import type { PlanNode, Street, Tags } from './types';

const SIGNAL: Tags = { crossing: 'traffic_signals' };
const AUDIBLE: Tags = {
  ...SIGNAL,
  'traffic_signals:sound': 'yes',
  button_operated: 'yes',
  tactile_paving: 'yes',
};
const VIBRATING: Tags = {
  ...SIGNAL,
  'traffic_signals:sound': 'no',
  'traffic_signals:vibration': 'yes',
  tactile_paving: 'yes',
};
const MARKED: Tags = { crossing: 'uncontrolled', 'crossing:markings': 'zebra' };
const UNMARKED: Tags = { crossing: 'unmarked' };
const UNTAGGED: Tags = {};

const STREET_WITH_ISLANDS = 'Harbor Boulevard';

/** The lights at Harbor Boulevard and 4th Avenue, whose crossings have no signal tags. */
export const JUNCTION_SIGNAL: PlanNode = {
  point: [-60, -480],
  tags: { highway: 'traffic_signals' },
};

/** Each row applies to every crossing at the junction of its two streets. */
const JUNCTION_CONTROLS: [string, string, Tags][] = [
  ['Alder Street', '2nd Avenue', AUDIBLE],
  ['Alder Street', '4th Avenue', SIGNAL],
  ['Alder Street', '5th Avenue', AUDIBLE],
  ['Alder Street', '6th Avenue', VIBRATING],
  ['Alder Street', 'Quay Road', AUDIBLE],
  ['Alder Street', 'Eastbank Road', SIGNAL],
  ['Mill Lane', '5th Avenue', AUDIBLE],
  ['Mill Lane', '6th Avenue', UNMARKED],
  ['Mill Lane', '7th Avenue', SIGNAL],
  ['Mill Lane', 'Quay Road', VIBRATING],
  ['Market Square', '6th Avenue', AUDIBLE],
  ['Foundry Street', '5th Avenue', SIGNAL],
  ['Foundry Street', 'Quay Road', AUDIBLE],
  ['Station Road', '5th Avenue', SIGNAL],
  ['Station Road', '6th Avenue', AUDIBLE],
  ['Station Road', 'Union Way', AUDIBLE],
  ['Union Way', 'Quay Road', SIGNAL],
  ['Harbor Boulevard', '2nd Avenue', SIGNAL],
  ['Harbor Boulevard', '4th Avenue', { crossing: 'marked' }],
  ['Harbor Boulevard', '5th Avenue', AUDIBLE],
  ['Harbor Boulevard', 'Quay Road', VIBRATING],
  ['Eastbank Road', 'Willow Drive', AUDIBLE],
];

function getControlTags(junctionStreets: Street[]): Tags {
  const names = junctionStreets.map(({ name }) => name);
  for (const [firstName, secondName, tags] of JUNCTION_CONTROLS) {
    if (names.includes(firstName) && names.includes(secondName)) {
      return tags;
    }
  }
  if (junctionStreets.some(({ hasSidewalks }) => !hasSidewalks)) {
    return UNTAGGED;
  }
  return junctionStreets.every(({ highway }) => highway === 'residential')
    ? UNMARKED
    : MARKED;
}

export function getCrossingTags(
  crossedStreet: Street,
  junctionStreets: Street[]
): Tags {
  const tags = getControlTags(junctionStreets);
  return crossedStreet.name === STREET_WITH_ISLANDS
    ? { ...tags, 'crossing:island': 'yes' }
    : tags;
}
