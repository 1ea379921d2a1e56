import type { Notebook } from '@/storage';
import { usePagedRows } from '../data';

const readBoards = (notebook: Notebook, after: string | null) => notebook.listBoards(after);

export const useBoardRows = () => usePagedRows('boards', readBoards);
