export { useBoardPictures } from './useBoardPictures';
export { useEarlierVersions } from './useEarlierVersions';
export { usePicture } from './usePicture';
export type { PictureSource } from './usePicture';
export { usePlaces } from './usePlaces';
export { useVersionOpening } from './useVersionOpening';
export { useWayToWork } from './useWayToWork';
