export { folderNameKey, folderNameProblem } from './folderName';
export { completeNote, countChecks, isEmptyNote, plainTextOf, shownTitle, summarizeNote } from './noteText';
