import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { setBackgroundColorAsync } from 'expo-system-ui';

// Feedback and the colour behind the app are niceties: a device that refuses them loses nothing.
const ignore = () => {};

export const device = {
  newId: () => randomUUID(),
  lightHaptic: () => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore),
  setRootColor: (color: string) => void setBackgroundColorAsync(color).catch(ignore),
};
