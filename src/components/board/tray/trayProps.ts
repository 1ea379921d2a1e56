import type { ShownStyle, ToolChoice } from '@/engine';
import type { BoardSession, SessionState } from '@/session';
import type { Paper, Point } from '@/types';

/** What every part of the tray works from. */
export type TrayProps = {
  session: BoardSession;
  state: SessionState;
  shown: ShownStyle;
  paper: Paper;
  /** Null until a stylus has been seen. */
  fingers: { fingersDraw: boolean; toggle: () => void } | null;
  /** The extra row that is open, if any. */
  drawer: Drawer | null;
  onDrawer: (drawer: Drawer | null) => void;
  onChoose: (choice: ToolChoice) => void;
  onColorSheet: () => void;
  onSelectionMenu: (at: Point) => void;
};

/** Shapes fill their own row, so their colours and width come in the `pen` drawer. */
export type Drawer = 'size' | 'pen';
