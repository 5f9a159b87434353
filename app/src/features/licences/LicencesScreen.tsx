import {
  FALLBACK_FONTS,
  FONT_CATEGORY_LABELS,
  type FontFile,
  LABEL_FONTS,
  type LabelFont,
} from '@label-designer/generator/text/fontCatalog';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { goBack } from '../../ui/goBack';
import { Icon } from '../../ui/Icon';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { TextSample } from '../fonts/TextSample';
import { LicenceSheet } from './LicenceSheet';
import { getFontLicence } from './licences';

const SAMPLE_HEIGHT = 26;

export function LicencesScreen() {
  const [openFont, setOpenFont] = useState<FontFile | null>(null);
  return (
    <Screen title="Fonts and licences" onBack={goBack}>
      <Text color="secondary" style={styles.introduction}>
        These fonts are open source. You may print, give away and sell labels made with them.
      </Text>
      <ListGroup title="Label fonts">
        {LABEL_FONTS.map((font) => (
          <LabelFontRow key={font.id} font={font} onPress={() => setOpenFont(font)} />
        ))}
      </ListGroup>
      <ListGroup title="Other scripts and icons">
        {FALLBACK_FONTS.map((font) => (
          <ListRow
            key={font.id}
            title={font.name}
            description={`${font.coverage} · ${getFontLicence(font.id).name}`}
            onPress={() => setOpenFont(font)}
          />
        ))}
      </ListGroup>
      <LicenceSheet font={openFont} onClose={() => setOpenFont(null)} />
    </Screen>
  );
}

function LabelFontRow({ font, onPress }: { font: LabelFont; onPress: () => void }) {
  const { colors } = useTheme();
  const description = `${FONT_CATEGORY_LABELS[font.category]} · ${getFontLicence(font.id).name}`;
  return (
    <Touchable aria-label={`${font.name}, ${description}`} onPress={onPress} style={styles.row}>
      <View style={styles.labels}>
        <TextSample text={font.name} fontId={font.id} height={SAMPLE_HEIGHT} color={colors.text} />
        <Text variant="caption" color="secondary">
          {description}
        </Text>
      </View>
      <Icon icon={ChevronRight} color={colors.secondaryText} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  labels: { flex: 1 },
});
