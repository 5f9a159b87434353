import { format } from 'date-fns/format';
import { useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../AppContext';
import type { DeliveryTarget } from '../../services/FileDelivery';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/FieldError';
import { IconButton } from '../../ui/IconButton';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { createThemedStyles, MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import type { DesignLibrary } from '../designs/DesignLibrary';
import type { ExportJob } from '../designs/ExportUploads';
import { TARGET_BUTTONS } from './deliveryTargets';
import { DELIVERY_FAILURE_MESSAGE } from './ExportStore';
import { formatFileSize } from './formatQuantities';

const UPLOAD_STATUSES = {
  waiting: { label: 'Waiting for the network', tone: 'amber' },
  uploading: { label: 'Uploading…', tone: 'blue' },
  failed: { label: 'Upload failed', tone: 'red' },
} as const;

interface EarlierExportRowProps {
  job: ExportJob;
  library: DesignLibrary;
}

export function EarlierExportRow({ job, library }: EarlierExportRowProps) {
  const styles = useStyles();
  const { fileDelivery } = useServices();
  const [isLoading, setIsLoading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const uploadStatus = job.status === 'done' ? null : UPLOAD_STATUSES[job.status];

  async function deliverAgain(target: DeliveryTarget) {
    setIsLoading(true);
    setErrorMessage(null);
    try {
      const file = {
        name: job.fileName,
        extension: job.extension,
        bytes: await library.exports.readFile(job),
      };
      await fileDelivery.deliverFile(file, target).catch(() => setErrorMessage(DELIVERY_FAILURE_MESSAGE));
    } catch (readError) {
      setErrorMessage(readError instanceof Error ? readError.message : String(readError));
    }
    setIsLoading(false);
  }

  return (
    <View style={styles.item}>
      <View style={styles.row}>
        <View accessible style={styles.texts}>
          <Text numberOfLines={1} ellipsizeMode="middle">
            {job.fileName}
          </Text>
          <Text variant="caption" color="secondary">
            {`${format(job.createdAt, 'd MMM yyyy, HH:mm')} · ${formatFileSize(job.bytes)}`}
          </Text>
          {uploadStatus && (
            <Text variant="captionStrong" color={uploadStatus.tone}>
              {uploadStatus.label}
            </Text>
          )}
        </View>
        {job.status === 'failed' && (
          <Button
            variant="outline"
            size="small"
            tone="red"
            label="Retry"
            aria-label={`Retry uploading ${job.fileName}`}
            onPress={() => void library.sync.requestSync()}
          />
        )}
        {isLoading ? (
          <View style={styles.spinner}>
            <Spinner label={`Fetching ${job.fileName}`} />
          </View>
        ) : (
          fileDelivery.targets.map((target) => (
            <IconButton
              key={target}
              variant="filled"
              icon={TARGET_BUTTONS[target].icon}
              label={`${TARGET_BUTTONS[target].verb} ${job.fileName} again`}
              onPress={() => void deliverAgain(target)}
            />
          ))
        )}
      </View>
      {errorMessage !== null && <FieldError message={errorMessage} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { gap: SPACING.xs, paddingVertical: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.divider },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
  spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));
