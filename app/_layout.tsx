import '../global.css';
import { useEffect } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AppFrame, OpenProblemScreen, ScreenStack } from '@/components/root';
import { Toast } from '@/components/ui';
import { output } from '@/platform/output';
import { NotebookProvider } from '@/providers/NotebookProvider';
import { ToastProvider } from '@/providers/ToastProvider';

export { CrashScreen as ErrorBoundary } from '@/components/root';

export default function AppRoot() {
  useEffect(() => {
    try {
      output.clearStaged();
    } catch {
      // What could not be deleted now is tried again at the next launch.
    }
  }, []);

  return (
    <AppFrame>
      <KeyboardProvider>
        <NotebookProvider renderProblem={(problem, retry) => <OpenProblemScreen problem={problem} onRetry={retry} />}>
          <ToastProvider renderToast={(message) => <Toast message={message} />}>
            <ScreenStack />
          </ToastProvider>
        </NotebookProvider>
      </KeyboardProvider>
    </AppFrame>
  );
}
