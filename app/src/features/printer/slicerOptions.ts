import type { Slicer } from '@label-designer/generator/print/printer';
import type { SegmentOption } from '../../ui/SegmentedControl';

export const SLICER_OPTIONS: SegmentOption<Slicer>[] = [
  { value: 'standard', label: 'Bambu, Orca, Cura' },
  { value: 'prusaSlicer2', label: 'PrusaSlicer 2' },
];

export const SLICER_DESCRIPTIONS: Record<Slicer, string> = {
  standard:
    '3MF files keep their colours in Bambu Studio, OrcaSlicer, Cura, PrusaSlicer 3 and at print services.',
  prusaSlicer2: '3MF files keep their colours in PrusaSlicer 2, which needs a layout of its own.',
};
