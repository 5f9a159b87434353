import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        icon={Unlink}
        title="This link leads nowhere"
        message="It may be mistyped or out of date. Your designs are where you left them."
        action={{ label: 'Browse the Gallery', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
