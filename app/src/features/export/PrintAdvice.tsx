import { getOrientationHint } from '@label-designer/generator/design/orientationHint';
import type { Model } from '@label-designer/generator/model/model';
import Eye from 'lucide-react-native/icons/eye';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Printer from 'lucide-react-native/icons/printer';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../AppContext';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { SPACING, useTheme } from '../../ui/theme';
import { ADVICE_SYMBOL_SIZE, AdviceRow } from './AdviceRow';
import { OneNozzleAdvice } from './OneNozzleAdvice';

interface PrintAdviceProps {
  model: Model;
  onShowPreview: () => void;
  onOpenPrinter: () => void;
}

/** How to orient the model, and how it comes out of a printer with one nozzle. */
export const PrintAdvice = observer(function PrintAdvice({
  model,
  onShowPreview,
  onOpenPrinter,
}: PrintAdviceProps) {
  const { tones } = useTheme();
  const { exportSettings, printer } = useStores();
  const { isMultiColor, layerHeightMm, slicer } = printer.printer;
  const isChangeInFile = !isMultiColor && exportSettings.format === '3mf' && slicer === 'prusaSlicer2';

  return (
    <View style={styles.advice}>
      <AdviceRow
        symbol={<Icon icon={Lightbulb} color={tones.amber.label} size={ADVICE_SYMBOL_SIZE} />}
        text={getOrientationHint(model.params)}
      />
      <OneNozzleAdvice
        model={model}
        changeNote={isChangeInFile ? 'The change is already in the file.' : undefined}
      />
      <View style={styles.actions}>
        <Button
          variant="outline"
          size="small"
          icon={Eye}
          label="One-nozzle preview"
          onPress={onShowPreview}
        />
        <Button
          variant="outline"
          size="small"
          icon={Printer}
          label={`${layerHeightMm} mm layers`}
          aria-label={`My printer: ${layerHeightMm} mm layers`}
          onPress={onOpenPrinter}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  advice: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
