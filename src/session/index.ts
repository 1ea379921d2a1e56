export { openBoardSession } from './boardSession';
export type { BoardSession, SessionState } from './boardSession';
export { feedLoop } from './frameLoop';
export type { FrameLoop, FrameLoopRef } from './frameLoop';
export { openBoardDocument } from './openBoardDocument';
export { readBoardItems } from './readBoardItems';
