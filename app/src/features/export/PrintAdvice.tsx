import { getOrientationHint } from '@label-designer/generator/design/orientationHint';
import { listColorBands, planOneNozzle } from '@label-designer/generator/export/oneNozzlePlan';
import type { Model } from '@label-designer/generator/model/model';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Printer from 'lucide-react-native/icons/printer';
import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../AppContext';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Viewport } from '../viewport/Viewport';
import { ADVICE_SYMBOL_SIZE, AdviceRow } from './AdviceRow';
import { OneNozzleAdvice } from './OneNozzleAdvice';

interface PrintAdviceProps {
  model: Model;
  onOpenPrinter: () => void;
}

/** How to orient the model, and how it comes out of a printer with one nozzle. */
export const PrintAdvice = observer(function PrintAdvice({ model, onOpenPrinter }: PrintAdviceProps) {
  const { tones } = useTheme();
  const { exportSettings, printer } = useStores();
  const { isMultiColor, layerHeightMm, slicer } = printer.printer;
  const [isPreviewShown, setIsPreviewShown] = useState(false);
  const colorBands = useMemo(
    () => listColorBands(planOneNozzle(model, layerHeightMm)),
    [model, layerHeightMm],
  );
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
      {isPreviewShown && (
        <View style={styles.preview}>
          <Viewport
            content={{ kind: 'model', model }}
            colorBands={colorBands}
            description="The model in the colours that one nozzle prints"
          />
        </View>
      )}
      <View style={styles.actions}>
        <Button
          variant="outline"
          size="small"
          icon={isPreviewShown ? EyeOff : Eye}
          label={isPreviewShown ? 'Hide preview' : 'One-nozzle preview'}
          onPress={() => setIsPreviewShown(!isPreviewShown)}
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
  // A drag on the preview scrolls the sheet instead of turning the model.
  preview: { height: 160, overflow: 'hidden', borderRadius: RADIUS.md, pointerEvents: 'none' },
});
