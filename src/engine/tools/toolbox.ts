import { DEFAULT_HIGHLIGHTER } from '@/constants';
import { isText, type BoardItem, type Restyle, type ShapeKind } from '@/model';
import type { Ink } from '@/types';

export type ToolName = 'pen' | 'highlighter' | 'eraser' | 'shape' | 'text' | 'select';

export type EraserWay = 'whole' | 'part' | 'highlighter';

type Nib = Ink & { readonly width: number };

/** The chosen tool and what each tool remembers. Shapes and text use the pen's colour, and shapes its width. */
export type Toolbox = {
  readonly tool: ToolName;
  readonly shape: ShapeKind;
  readonly pen: Nib;
  readonly highlighter: Nib;
  readonly eraserWay: EraserWay;
  /** In screen pixels. */
  readonly eraserWidth: number;
  readonly fontSize: number;
};

export function createToolbox(pen: Nib): Toolbox {
  return {
    tool: 'pen',
    shape: 'rect',
    pen,
    highlighter: DEFAULT_HIGHLIGHTER,
    eraserWay: 'whole',
    eraserWidth: 20,
    fontSize: 20,
  };
}

/** The colour and width that the chosen tool uses. */
export function nibOf({ tool, pen, highlighter, eraserWidth }: Toolbox): Nib {
  if (tool === 'eraser') return { ...pen, width: eraserWidth };
  return tool === 'highlighter' ? highlighter : pen;
}

export function restyleTool(toolbox: Toolbox, style: Restyle): Toolbox {
  if ('fontSize' in style) return { ...toolbox, ...style };
  if (toolbox.tool === 'highlighter') return { ...toolbox, highlighter: { ...toolbox.highlighter, ...style } };
  if (toolbox.tool === 'eraser' && 'width' in style) return { ...toolbox, eraserWidth: style.width };
  // An eraser has no colour, so picking one is asking for the pen.
  return { ...toolbox, tool: toolbox.tool === 'eraser' ? 'pen' : toolbox.tool, pen: { ...toolbox.pen, ...style } };
}

/** `size` is a text size when `isText`, and a line width otherwise. */
export type ShownStyle = Ink & { readonly size: number; readonly isText: boolean };

/** What the colour and size controls show: the text being typed, else the selection, else the tool. */
export function shownStyle(toolbox: Toolbox, targets: readonly BoardItem[]): ShownStyle {
  const item = targets.find((target) => !isText(target)) ?? targets[0];
  if (item)
    return {
      color: item.color,
      pickedOn: item.pickedOn,
      size: isText(item) ? item.fontSize : item.width,
      isText: isText(item),
    };
  const { color, pickedOn, width } = nibOf(toolbox);
  return { color, pickedOn, size: toolbox.tool === 'text' ? toolbox.fontSize : width, isText: toolbox.tool === 'text' };
}
