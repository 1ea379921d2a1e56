export { cutText } from './cutText';
export { excerptAround } from './excerptAround';
export { findMatch, findMatches, type TextRange } from './findMatch';
export { foldCase, foldQuery, foldText } from './foldText';
