export { AboutNote } from './AboutNote';
export { PenColorSetting } from './PenColorSetting';
export { PenWidthSetting } from './PenWidthSetting';
export { StorageSettings } from './StorageSettings';
export { ThemeSetting } from './ThemeSetting';
