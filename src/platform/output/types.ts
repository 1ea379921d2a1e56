export type FileType = 'png' | 'pdf' | 'svg' | 'txt' | 'jsonl';

/** `name` has no extension and must be safe as a file name. */
export type FileName = { readonly name: string; readonly type: FileType };

export type FileChunks = Iterable<string | Uint8Array> | AsyncIterable<string | Uint8Array>;

export type Destination = 'share' | 'save';

/** "handed-over" means that the system took the file and does not tell what the person did with it. */
export type Delivery = 'saved' | 'handed-over' | 'dismissed';

/** A finished temporary file. `deliver` rejects when the destination fails, and may be called again. */
export type StagedFile = { deliver(destination: Destination): Promise<Delivery> };

export type Output = {
  /** Where this platform can send such a file, the main place first. */
  destinationsFor(type: FileType): readonly Destination[];
  stageFile(file: FileName, chunks: FileChunks): Promise<StagedFile>;
  /** Lays `html` out on A4 pages. `margin`, in points, must match the document's own `@page` margin. */
  stagePdf(name: string, html: string, margin: number): Promise<StagedFile>;
  /** Deletes every temporary file. */
  clearStaged(): void;
};
