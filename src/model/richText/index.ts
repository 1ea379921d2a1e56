export { createSpanEditor, type EditKind, type SpanEditor } from './editor';
export { blocksOf, locate, type Field } from './fields';
export { windowFields } from './fieldWindow';
export { activeMarks, isInChecklist } from './formatting';
export { lengthOf, NO_MARKS, sliceSpans, textOf, type Mark, type Marks } from './spans';
export type { FieldSelection, TextRange } from './state';
export { cleanText, findChange, sizeOfChange, UNSEEN, type TextChange } from './textChange';
export { continuesStyle } from './typing';
