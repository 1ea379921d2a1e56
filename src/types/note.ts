export type Folder = {
  readonly id: string;
  readonly name: string;
  readonly createdAt: number;
  readonly updatedAt: number;
  readonly sortIndex: number;
};

export type Span = {
  readonly text: string;
  readonly bold: boolean;
  readonly italic: boolean;
  readonly underline: boolean;
};

export type RichBlock = {
  readonly type: 'paragraph' | 'check';
  readonly checked: boolean;
  readonly spans: readonly Span[];
};

/** What a person edits. The store derives the rest on every save. */
export type NoteDraft = {
  readonly id: string;
  readonly title: string;
  readonly folderId: string | null;
  readonly pinned: boolean;
  readonly pinnedAt: number | null;
  readonly body: readonly RichBlock[];
  readonly createdAt: number;
  readonly updatedAt: number;
};

export type Note = NoteDraft & { readonly plainText: string; readonly checkTotal: number; readonly checkDone: number };

/** A list row: `preview` is the start of the plain text. */
export type NoteSummary = Omit<Note, 'body' | 'plainText'> & { readonly preview: string };
