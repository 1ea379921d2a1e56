import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';
import { MessageScreen } from '@/components/ui';
import type { OpenProblem } from '@/providers/NotebookProvider';

const WORDING: Record<OpenProblem, { title: string; message: string }> = {
  failed: { title: "Couldn't open your notebook", message: 'Your notes and boards have been left untouched.' },
  newerVersion: {
    title: 'Update the app',
    message: 'A newer version saved this notebook. It has been left untouched.',
  },
  otherTab: { title: 'Open in another tab', message: 'Close the other tab, then try again here.' },
};

type OpenProblemScreenProps = { problem: OpenProblem; onRetry: () => void };

export function OpenProblemScreen({ problem, onRetry }: OpenProblemScreenProps) {
  // The router lifts the splash only once a navigator is up, and here none will be.
  useEffect(() => hide(), []);
  return <MessageScreen {...WORDING[problem]} action={{ label: 'Retry', onPress: onRetry }} />;
}
