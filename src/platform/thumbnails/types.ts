/** A board has one folder, which holds its one current image. Both names must be safe in a path. */
export type ThumbnailStore = {
  /** A URI for an image view, or null when there is no such file. */
  locate(folder: string, file: string): Promise<string | null>;
  replace(folder: string, file: string, png: Uint8Array): Promise<void>;
  remove(folder: string): Promise<void>;
  folders(): Promise<string[]>;
  bytesUsed(): Promise<number>;
};
