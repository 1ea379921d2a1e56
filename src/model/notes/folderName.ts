import { FOLDER_NAME_LIMIT } from '@/constants';
import type { Folder } from '@/types';
import { foldCase } from '@/utils/text';

/** The chips that are no folders. */
const RESERVED_NAMES = ['All', 'Unfiled'];

/** Equal for two names that differ only in case or surrounding space. Accents count. */
export function folderNameKey(name: string): string {
  return foldCase(name.trim()).normalize('NFC');
}

/** The inline error for `name`, or null when it can be used once trimmed. `ownId` is the folder being renamed. */
export function folderNameProblem(name: string, folders: readonly Folder[], ownId?: string): string | null {
  const { length } = name.trim();
  if (length === 0) return 'Enter a name';
  if (length > FOLDER_NAME_LIMIT) return `Use ${FOLDER_NAME_LIMIT} characters or fewer`;
  const key = folderNameKey(name);
  const reserved = RESERVED_NAMES.find((other) => folderNameKey(other) === key);
  if (reserved) return `“${reserved}” is a built-in list. Choose another name`;
  const taken = folders.some((folder) => folder.id !== ownId && folderNameKey(folder.name) === key);
  return taken ? 'A folder with this name already exists' : null;
}
