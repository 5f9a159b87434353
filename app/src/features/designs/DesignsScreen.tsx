import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useStores } from '../../AppContext';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { TemplateCollage } from '../gallery/TemplateCollage';
import { DesignList } from './components/DesignList';

export const DesignsScreen = observer(function DesignsScreen() {
  const { library } = useStores().designs;

  if (!library) {
    return (
      <Screen title="My Designs">
        <EmptyState
          illustration={<TemplateCollage />}
          title="Keep your designs"
          message="Sign in to save designs and open them on any of your devices."
          action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title="My Designs"
      isScrollable={false}
      action={
        library.records.length > 0 && (
          <IconButton icon={Plus} label="New design" onPress={() => router.navigate('/')} />
        )
      }
    >
      <DesignList key={library.userId} library={library} />
    </Screen>
  );
});
