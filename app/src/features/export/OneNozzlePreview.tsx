import { listColorBands, planOneNozzle } from '@label-designer/generator/export/oneNozzlePlan';
import type { Model } from '@label-designer/generator/model/model';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../AppContext';
import { RADIUS } from '../../ui/theme';
import { Viewport } from '../viewport/Viewport';
import { OneNozzleAdvice } from './OneNozzleAdvice';

/** `model` as it comes out of a printer with one nozzle. */
export const OneNozzlePreview = observer(function OneNozzlePreview({ model }: { model: Model }) {
  const { layerHeightMm } = useStores().printer.printer;
  const colorBands = useMemo(
    () => listColorBands(planOneNozzle(model, layerHeightMm)),
    [model, layerHeightMm],
  );
  return (
    <>
      <View style={styles.stage}>
        <Viewport
          content={{ kind: 'model', model }}
          colorBands={colorBands}
          description="The model in the colours that one nozzle prints"
        />
      </View>
      <OneNozzleAdvice model={model} />
    </>
  );
});

const styles = StyleSheet.create({
  // A drag on the stage moves the sheet instead of turning the model.
  stage: { height: 240, overflow: 'hidden', borderRadius: RADIUS.md, pointerEvents: 'none' },
});
