import type { FontFile } from '@label-designer/generator/text/fontCatalog';
import { View } from 'react-native';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { getFontLicence } from './licences';

export function LicenceSheet({ font, onClose }: { font: FontFile | null; onClose: () => void }) {
  const licence = font && getFontLicence(font.id);
  return (
    <Sheet isOpen={font !== null} onClose={onClose} title={font?.name ?? ''} subtitle={licence?.name}>
      {/* A keyboard can scroll the sheet only if something in it takes the focus. */}
      <View tabIndex={0}>
        <Text>{licence?.copyright}</Text>
      </View>
      {licence?.paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="caption" color="secondary">
          {paragraph}
        </Text>
      ))}
    </Sheet>
  );
}
