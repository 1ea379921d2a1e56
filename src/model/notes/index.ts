export { folderNameKey, folderNameProblem } from './folderName';
export { completeNote, isEmptyNote, plainTextOf, shownTitle, summarizeNote } from './noteText';
