export { scheduleOnUI as onUiThread } from 'react-native-worklets';
