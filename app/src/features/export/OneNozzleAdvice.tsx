import { listColorBands, planOneNozzle } from '@label-designer/generator/export/oneNozzlePlan';
import type { Model } from '@label-designer/generator/model/model';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useStores } from '../../AppContext';
import { createThemedStyles } from '../../ui/theme';
import { ADVICE_SYMBOL_SIZE, AdviceRow } from './AdviceRow';
import { describeOneNozzlePlan } from './describeOneNozzlePlan';

interface OneNozzleAdviceProps {
  model: Model;
  /** A sentence that follows the advice if there is a filament change. */
  changeNote?: string;
}

/** Says how to print `model` with one nozzle, at the layer height of "My printer". */
export const OneNozzleAdvice = observer(function OneNozzleAdvice({
  model,
  changeNote,
}: OneNozzleAdviceProps) {
  const styles = useStyles();
  const { layerHeightMm } = useStores().printer.printer;
  const plan = useMemo(() => planOneNozzle(model, layerHeightMm), [model, layerHeightMm]);
  const advice = useMemo(() => describeOneNozzlePlan(plan, model).join(' '), [plan, model]);
  const swatch = (
    <View aria-hidden style={styles.swatch}>
      {listColorBands(plan).map(({ fromZMm, color }) => (
        <View key={fromZMm} style={[styles.band, { backgroundColor: color }]} />
      ))}
    </View>
  );
  const hasNote = changeNote !== undefined && plan.kind === 'filamentChange';
  return <AdviceRow symbol={swatch} text={hasNote ? `${advice} ${changeNote}` : advice} />;
});

const useStyles = createThemedStyles(({ colors }) => ({
  swatch: {
    width: ADVICE_SYMBOL_SIZE,
    height: ADVICE_SYMBOL_SIZE,
    flexDirection: 'column-reverse',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: 5,
  },
  band: { flex: 1 },
}));
