import type { Step } from '../text';
import { passageStep } from './steps';

export const STATIONS = [
  'condemnation',
  'cross',
  'first-fall',
  'mother',
  'simon',
  'veronica',
  'second-fall',
  'women',
  'third-fall',
  'stripping',
  'nailing',
  'death',
  'deposition',
  'burial',
] as const;
type Station = (typeof STATIONS)[number];

/** The opening prayer stands with the first station, and the closing prayer with the last. */
export function outlineOfStation(station: Station): Step[] {
  return [
    ...(station === STATIONS[0] ? [passageStep('opening', 'stations/opening')] : []),
    passageStep('station', `stations/${station}`),
    passageStep('prayers', 'stations/prayers'),
    passageStep('stabat-mater', `stations/${station}/stabat-mater`),
    ...(station === STATIONS.at(-1) ? [passageStep('closing', 'stations/closing')] : []),
  ];
}
