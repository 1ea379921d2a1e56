export { cameraShowing, fitCamera, frameBounds, nudgeIntoClear, zoomAboutCenter } from './framing';
