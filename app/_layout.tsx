import '../global.css';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AppFrame, OpenProblemScreen, ScreenStack } from '@/components/root';
import { Toast } from '@/components/ui';
import { NotebookProvider } from '@/providers/NotebookProvider';
import { ToastProvider } from '@/providers/ToastProvider';

export { CrashScreen as ErrorBoundary } from '@/components/root';

export default function AppRoot() {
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
