import { router, type ErrorBoundaryProps } from 'expo-router';
import { MessageScreen } from '@/components/ui';
import { AppFrame } from './AppFrame';

/** Stands in for the whole app after a render error. The notebook writes its queue as its provider unmounts. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  // Going back to the same screen would most likely fail the same way.
  async function startOver() {
    router.replace('/');
    await retry();
  }

  return (
    <AppFrame>
      <MessageScreen
        title="Something went wrong"
        message="Your notes and boards are still here."
        action={{ label: 'Go to notes', onPress: startOver }}
      />
    </AppFrame>
  );
}
