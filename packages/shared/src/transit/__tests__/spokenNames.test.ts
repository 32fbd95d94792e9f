import { expect, it } from 'vitest';
import { expandAbbreviations, getSpokenStopName } from '../spokenNames';

it.each([
  ['St Anne St @ 5th Av', 'Saint Anne Street at 5th Avenue'],
  [
    'W Second St opp W Third St',
    'West Second Street opposite West Third Street',
  ],
  ['W Broadway @ E St', 'West Broadway at E Street'],
  ['Opp 641 N Main St', 'opposite 641 North Main Street'],
  ["263 Mt Vernon St @ St. Mary's", "263 Mount Vernon Street at Saint Mary's"],
  [
    'Dr King Dr & Main St NW (NB)',
    'Doctor King Drive and Main Street Northwest, northbound',
  ],
  ['Times Sq-42 St', 'Times Square, 42 Street'],
  ['34 St-Penn Station', '34 Street, Penn Station'],
  ['Park St Stn', 'Park Street Station'],
  ['MAIN ST/ELM AVE', 'MAIN Street, ELM Avenue'],
  ['Ave N', 'Avenue N'],
])('expands "%s"', (name, expectedName) => {
  expect(expandAbbreviations(name)).toBe(expectedName);
});

it.each([
  'London St Pancras',
  'Bus Station Stand E',
  'S. Babila',
  'Sta Maria',
  'St-Laurent',
  'Allt-yr-yn',
  'Töölön tulli',
  'constructor',
])('leaves "%s" unchanged', name => {
  expect(expandAbbreviations(name)).toBe(name);
});

it('prefers spokenName to an expansion', () => {
  expect(
    getSpokenStopName({ name: '5th Av', spokenName: 'Fifth Avenue' })
  ).toBe('Fifth Avenue');
});
