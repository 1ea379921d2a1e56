import { MessageScreen } from './MessageScreen';

type ReadFailureProps = { title: string; onRetry: () => void };

export function ReadFailure({ title, onRetry }: ReadFailureProps) {
  return (
    <MessageScreen title={title} message="Nothing has been changed." action={{ label: 'Retry', onPress: onRetry }} />
  );
}
