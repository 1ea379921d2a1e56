import '../global.css';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AppFrame, OpenProblemScreen, ScreenStack } from '@/components/root';
import { Toast } from '@/components/ui';
import { BackupProvider } from '@/providers/BackupProvider';
import { DeviceProvider } from '@/providers/DeviceProvider';
import { NotebookProvider } from '@/providers/NotebookProvider';
import { OutputProvider } from '@/providers/OutputProvider';
import { ToastProvider } from '@/providers/ToastProvider';

export { CrashScreen as ErrorBoundary } from '@/components/root';

export default function AppRoot() {
  return (
    <AppFrame>
      <KeyboardProvider>
        <DeviceProvider>
          <NotebookProvider renderProblem={(problem, retry) => <OpenProblemScreen problem={problem} onRetry={retry} />}>
            <ToastProvider renderToast={(message) => <Toast message={message} />}>
              <OutputProvider>
                <BackupProvider>
                  <ScreenStack />
                </BackupProvider>
              </OutputProvider>
            </ToastProvider>
          </NotebookProvider>
        </DeviceProvider>
      </KeyboardProvider>
    </AppFrame>
  );
}
