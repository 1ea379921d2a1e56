// The sheet's own input throws on blur on the web.
export { TextInput as SheetInput } from 'react-native';
