import { DEFAULT_FONT_SIZE, DEFAULT_HIGHLIGHTER, DEFAULT_PEN, QUICK_INKS } from '@/constants';
import { isText, kindOf, type BoardItem, type InkTool, type Restyle, type ShapeKind } from '@/model';
import type { Ink } from '@/types';
import type { Draft } from './typing';

export const TOOL_NAMES = ['pen', 'highlighter', 'eraser', 'shape', 'text', 'select'] as const;
export const ERASER_WAYS = ['whole', 'part', 'highlighter'] as const;

export type ToolName = (typeof TOOL_NAMES)[number];
export type EraserWay = (typeof ERASER_WAYS)[number];

export type Nib = Ink & { readonly width: number };

/** The chosen tool and what each tool remembers. Shapes and text use the pen's colour, and shapes its width. */
export type Toolbox = {
  readonly tool: ToolName;
  readonly shape: ShapeKind;
  readonly pen: Nib;
  readonly highlighter: Nib;
  /** The colours that are one tap away. A nib's own is always among them. */
  readonly quickInks: Readonly<Record<InkTool, readonly Ink[]>>;
  readonly eraserWay: EraserWay;
  /** In screen pixels. */
  readonly eraserWidth: number;
  readonly fontSize: number;
};

export type ToolChoice = Partial<Pick<Toolbox, 'tool' | 'shape' | 'eraserWay'>>;

const FIRST_TOOLBOX: Toolbox = {
  tool: 'pen',
  shape: 'rect',
  pen: DEFAULT_PEN,
  highlighter: DEFAULT_HIGHLIGHTER,
  quickInks: QUICK_INKS,
  eraserWay: 'whole',
  eraserWidth: 20,
  fontSize: DEFAULT_FONT_SIZE,
};

/** A colour that is not a quick one yet takes the place of the one at `slot`. */
function withInk(toolbox: Toolbox, tool: InkTool, { color, pickedOn }: Ink, slot: number): Toolbox {
  const inks = [...toolbox.quickInks[tool]];
  const known = inks.findIndex((ink) => ink.color === color);
  inks[known >= 0 ? known : Math.max(0, slot)] = { color, pickedOn };
  return {
    ...toolbox,
    [tool]: { ...toolbox[tool], color, pickedOn },
    quickInks: { ...toolbox.quickInks, [tool]: inks },
  };
}

/** With this pen in hand, and everything else as it was left. */
export function createToolbox(pen: Nib, left = FIRST_TOOLBOX): Toolbox {
  return withInk({ ...left, tool: 'pen', pen }, 'pen', pen, 0);
}

/** Whose colours the chosen tool uses. */
const inkToolOf = ({ tool }: Toolbox): InkTool => (tool === 'highlighter' ? tool : 'pen');

export function restyleTool(toolbox: Toolbox, style: Restyle): Toolbox {
  const inkTool = inkToolOf(toolbox);
  const nib = toolbox[inkTool];
  if ('fontSize' in style) return { ...toolbox, ...style };
  if ('color' in style) {
    return withInk(
      toolbox,
      inkTool,
      style,
      toolbox.quickInks[inkTool].findIndex(({ color }) => color === nib.color),
    );
  }
  if (!('width' in style)) return toolbox;
  return toolbox.tool === 'eraser'
    ? { ...toolbox, eraserWidth: style.width }
    : { ...toolbox, [inkTool]: { ...nib, ...style } };
}

/** `size` is a text size when `sizeOf` is text, and a width otherwise. */
export type ShownStyle = Ink & {
  readonly inkTool: InkTool;
  readonly size: number;
  readonly sizeOf: InkTool | 'eraser' | 'text';
};

/** What the colour and size controls show: the text being typed, else the selection, else the tool. */
export function shownStyle(toolbox: Toolbox, selected: readonly BoardItem[], draft: Draft | null): ShownStyle {
  const style = ({ color, pickedOn }: Ink, size: number, sizeOf: ShownStyle['sizeOf']): ShownStyle => ({
    color,
    pickedOn,
    inkTool: sizeOf === 'highlighter' ? sizeOf : 'pen',
    size,
    sizeOf,
  });
  if (draft) return style(draft, draft.fontSize, 'text');
  const item = selected.find((target) => !isText(target)) ?? selected.at(0);
  if (item)
    return isText(item) ? style(item, item.fontSize, 'text') : style(item, item.width, kindOf(item).inkTool(item));
  const inkTool = inkToolOf(toolbox);
  if (toolbox.tool === 'text') return style(toolbox.pen, toolbox.fontSize, 'text');
  if (toolbox.tool === 'eraser') return style(toolbox.pen, toolbox.eraserWidth, 'eraser');
  return style(toolbox[inkTool], toolbox[inkTool].width, inkTool);
}
