import { listColorBands, planOneNozzle } from '@label-designer/generator/export/oneNozzlePlan';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { useStores } from '../../../AppContext';
import { describeModel } from '../../viewport/describeModel';
import { Viewport } from '../../viewport/Viewport';
import { useEditor } from '../EditorContext';

interface EditorViewportProps {
  insetTop: number;
  insetBottom: number;
}

export const EditorViewport = observer(function EditorViewport({
  insetTop,
  insetBottom,
}: EditorViewportProps) {
  const { layerHeightMm } = useStores().printer.printer;
  const { document, view } = useEditor();
  const { model } = document.preview;
  const { showsOneNozzle } = view;
  const colorBands = useMemo(
    () => (model && showsOneNozzle ? listColorBands(planOneNozzle(model, layerHeightMm)) : undefined),
    [model, showsOneNozzle, layerHeightMm],
  );
  return (
    <Viewport
      content={model && { kind: 'model', model }}
      description={model ? describeModel(model) : 'No model yet'}
      showDimensions={view.showsDimensions}
      marks={document.printCheck.marks}
      colorBands={colorBands}
      insets={{ top: insetTop, bottom: insetBottom }}
    />
  );
});
