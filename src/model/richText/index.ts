export { createSpanEditor, type EditKind, type SpanEditor } from './editor';
export { blocksOf, type Field } from './fields';
export { windowFields } from './fieldWindow';
export { activeMarks, isInChecklist } from './formatting';
export { lengthOf, NO_MARKS, textOf, type Mark, type Marks } from './spans';
export type { FieldSelection, TextRange } from './state';
export { cleanText, findChange, sizeOfChange, type TextChange } from './textChange';
