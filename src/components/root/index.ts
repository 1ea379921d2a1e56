export { AppFrame } from './AppFrame';
export { CrashScreen } from './CrashScreen';
export { OpenProblemScreen } from './OpenProblemScreen';
export { ScreenStack } from './ScreenStack';
