export { areaOf, boardDrawing } from './boardDrawing';
export type { Framing } from './boardDrawing';
export { noteDrawing } from './noteDrawing';
export { layOutNote, NOTE_FONT_SIZE, NOTE_LINE_HEIGHT, NOTE_WIDTH } from './noteLayout';
export type { NoteContent, NoteLayout } from './noteLayout';
export { renderDataUri, renderPng } from './rasterize';
export { OutOfMemoryError } from './surfaces';
export type { Drawing, Job } from './types';
