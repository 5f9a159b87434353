import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../AppContext';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { EarlierExportRow } from './EarlierExportRow';

const COLLAPSED_ROW_COUNT = 3;

/** The exports of a saved design from every device, newest first. Renders nothing if there are none. */
export const EarlierExports = observer(function EarlierExports({ designId }: { designId: string }) {
  const { library } = useStores().designs;
  const [isExpanded, setIsExpanded] = useState(false);
  const jobs = library?.exports.listJobs(designId) ?? [];
  if (!library || jobs.length === 0) return null;

  const shownJobs = isExpanded ? jobs : jobs.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <View style={styles.section}>
      <Text variant="label" role="heading">
        Earlier exports
      </Text>
      <View>
        {shownJobs.map((job) => (
          <EarlierExportRow key={job.id} job={job} library={library} />
        ))}
      </View>
      {shownJobs.length < jobs.length && (
        <Button
          variant="plain"
          size="small"
          label={`Show all ${jobs.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
