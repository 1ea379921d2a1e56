export { pickBackupFile } from './pickBackupFile';
