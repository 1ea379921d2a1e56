export { EarlierVersions } from './EarlierVersions';
export { Overview } from './Overview';
export { Wayfinding } from './Wayfinding';
