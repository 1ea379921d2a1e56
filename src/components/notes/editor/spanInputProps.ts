import type { Field, FieldSelection, SpanEditor } from '@/model/richText';

export type SpanInputProps = {
  editor: SpanEditor;
  field: Field;
  /** Each new one asks the input to take the focus and the editor's selection. */
  placement: FieldSelection | null;
  label: string;
  placeholder?: string;
};
