export { NoteEditor } from './editor/NoteEditor';
export { DeleteFolderDialog } from './folders/DeleteFolderDialog';
export { FolderNameDialog } from './folders/FolderNameDialog';
export { FolderRow } from './folders/FolderRow';
export { FolderPills } from './list/FolderPills';
export { NoteList } from './list/NoteList';
export { HitList } from './search/HitList';
export { SearchField } from './search/SearchField';
