import { useRouter } from 'expo-router';
import { MessageScreen } from '@/components/ui';

export default function UnknownPage() {
  const router = useRouter();
  return (
    <MessageScreen
      title="Nothing here"
      message="This link doesn't lead to a note or a board."
      action={{ label: 'Go to notes', onPress: () => router.dismissTo('/') }}
    />
  );
}
