export { cutText } from './cutText';
export { excerptAround } from './excerptAround';
export { findMatch, findMatches, type TextRange } from './findMatch';
export { foldCase, foldText, searchWords } from './foldText';
