import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { observer } from 'mobx-react-lite';
import { EmptyState } from '../../../ui/EmptyState';
import { TemplateCollage } from '../../gallery/TemplateCollage';
import type { DesignLibrary } from '../DesignLibrary';
import { SkeletonRows } from './SkeletonRows';

interface DesignListPlaceholderProps {
  library: DesignLibrary;
  query: string;
  onClearQuery: () => void;
}

/** What the list shows when it has no rows. */
export const DesignListPlaceholder = observer(function DesignListPlaceholder({
  library,
  query,
  onClearQuery,
}: DesignListPlaceholderProps) {
  const { sync } = library;

  if (library.records.length > 0) {
    return (
      <EmptyState
        icon={SearchX}
        title="No designs match"
        message={`None of your designs has “${query.trim()}” in its name.`}
        action={{ label: 'Show all designs', onPress: onClearQuery }}
      />
    );
  }
  if (!sync.hasPulled && sync.isSyncing) return <SkeletonRows />;
  if (!sync.hasPulled && sync.passError !== null) {
    return (
      <EmptyState
        icon={CloudOff}
        title="Couldn’t load your designs"
        message={`${sync.passError}. Your saved designs are safe.`}
        action={{ label: 'Try again', onPress: () => void sync.requestSync() }}
      />
    );
  }
  return (
    <EmptyState
      illustration={<TemplateCollage />}
      title="No saved designs yet"
      message="Pick a starting design, add your text and tap Save."
      action={{ label: 'Browse the Gallery', onPress: () => router.navigate('/') }}
    />
  );
});
