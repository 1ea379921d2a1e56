import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { output } from '@/platform/output';
import { thumbnailStore } from '@/platform/thumbnails';

export type { Destination, Output, StagedFile } from '@/platform/output';
export type { ThumbnailStore } from '@/platform/thumbnails';

const SERVICES = { output, thumbnailStore };
const OutputContext = createContext(SERVICES);

type OutputProviderProps = { children: ReactNode };

export function OutputProvider({ children }: OutputProviderProps) {
  useEffect(() => {
    try {
      output.clearStaged();
    } catch {
      // What could not be deleted now is tried again at the next launch.
    }
  }, []);

  return <OutputContext value={SERVICES}>{children}</OutputContext>;
}

export function useOutput() {
  return useContext(OutputContext);
}
