import type { FontFile } from '@label-designer/generator/text/fontCatalog';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { getFontLicence } from './licences';

export function LicenceSheet({ font, onClose }: { font: FontFile | null; onClose: () => void }) {
  const licence = font && getFontLicence(font.id);
  return (
    <Sheet isOpen={font !== null} onClose={onClose} title={font?.name ?? ''} subtitle={licence?.name}>
      <Text>{licence?.copyright}</Text>
      {licence?.paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="caption" color="secondary">
          {paragraph}
        </Text>
      ))}
    </Sheet>
  );
}
