import type { Mark, SpanEditor, TextRange } from '@/model/richText';

const MARK_INPUTS: Record<string, Mark | undefined> = {
  formatBold: 'bold',
  formatItalic: 'italic',
  formatUnderline: 'underline',
};

/** Everything but plain typing and composition is done in the model, so that the browser never writes markup. */
export function handleBeforeInput(event: InputEvent, editor: SpanEditor, key: number, range: TextRange) {
  const { inputType } = event;
  const isCollapsed = range.start === range.end;
  const text = event.data ?? event.dataTransfer?.getData('text/plain') ?? '';
  if (!event.cancelable || (inputType === 'insertText' && isCollapsed && !text.includes('\n'))) return;
  event.preventDefault();

  const mark = MARK_INPUTS[inputType];
  if (mark) editor.toggleMark(mark);
  else if (inputType === 'historyUndo') editor.undo();
  else if (inputType === 'historyRedo') editor.redo();
  else if (/^insert(Paragraph|LineBreak)$/.test(inputType)) editor.replaceText(key, { ...range, text: '\n' });
  else if (inputType.startsWith('insert') && text !== '') editor.replaceText(key, { ...range, text });
  else if (inputType.endsWith('Backward') && range.end === 0) editor.deleteAtStart(key);
  else if (inputType.startsWith('delete')) editor.replaceText(key, { ...range, text: '' });
}
