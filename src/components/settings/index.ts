export { AboutNote } from './AboutNote';
export { BackupReminder } from './BackupReminder';
export { DeletedRow } from './deleted/DeletedRow';
export { EraseDialog } from './deleted/EraseDialog';
export { PenColorSetting } from './PenColorSetting';
export { PenWidthSetting } from './PenWidthSetting';
export { StorageSettings } from './StorageSettings';
export { ThemeSetting } from './ThemeSetting';
