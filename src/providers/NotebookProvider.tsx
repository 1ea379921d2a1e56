import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { claimDatabase, lifetime, openDatabase } from '@/platform/database';
import { createNotebook, createWriteQueue, NewerDatabaseError, openSqlStore, type Notebook } from '@/storage';

export type OpenProblem = 'failed' | 'newerVersion' | 'otherTab';

const NotebookContext = createContext<Notebook | null>(null);

async function openNotebook(): Promise<Notebook | OpenProblem> {
  if (!(await claimDatabase())) return 'otherTab';
  const database = await openDatabase();
  try {
    return createNotebook(createWriteQueue(await openSqlStore(database)));
  } catch (error) {
    await database.closeAsync();
    return error instanceof NewerDatabaseError ? 'newerVersion' : 'failed';
  }
}

// Outside React, so that unsaved edits outlive a render error that unmounts the provider.
let opening: Promise<Notebook | OpenProblem> | null = null;

type NotebookProviderProps = {
  children: ReactNode;
  /** Shown in place of the app when the database cannot be used. */
  renderProblem: (problem: OpenProblem, retry: () => void) => ReactNode;
};

export function NotebookProvider({ children, renderProblem }: NotebookProviderProps) {
  const [outcome, setOutcome] = useState<Notebook | OpenProblem | null>(null);

  useEffect(() => {
    if (outcome === null) {
      opening ??= openNotebook().catch(() => 'failed' as const);
      void opening.then(setOutcome);
    } else if (typeof outcome === 'string') {
      opening = null;
    } else {
      const stopListening = lifetime.onForegroundChange(outcome.flush);
      const stopGuarding = lifetime.guardClosing(() => outcome.hasSaveFailed() || outcome.isBusy());
      return () => {
        stopListening();
        stopGuarding();
        void outcome.flush();
      };
    }
  }, [outcome]);

  if (outcome === null) return null;
  if (typeof outcome === 'string') return renderProblem(outcome, () => lifetime.startAgain(() => setOutcome(null)));
  return <NotebookContext value={outcome}>{children}</NotebookContext>;
}

export function useNotebook(): Notebook {
  const notebook = use(NotebookContext);
  if (!notebook) throw new Error('useNotebook needs a NotebookProvider above it.');
  return notebook;
}
