import type { DesignField } from '@label-designer/generator/design/params';

export type SectionId = 'text' | 'shape' | 'mounting' | 'structure' | 'colors';

/** The section that holds each field's control and shows its errors. */
export const SECTION_BY_FIELD: Record<DesignField, SectionId> = {
  text: 'text',
  fontId: 'text',
  fontSizeMm: 'text',
  lineSpacing: 'text',
  textAlign: 'text',
  letterSpacingMm: 'text',
  secondaryLineScale: 'text',
  strokeOffsetMm: 'text',
  textOffsetXMm: 'text',
  textOffsetYMm: 'text',
  wordWrap: 'text',
  autoFit: 'text',
  embossMode: 'text',
  reliefMm: 'text',
  inlay: 'text',
  brailleCaption: 'text',
  qrPayload: 'text',

  shape: 'shape',
  widthMm: 'shape',
  heightMm: 'shape',
  baseThicknessMm: 'shape',
  cornerRadiusMm: 'shape',
  autoWidth: 'shape',
  border: 'shape',

  mounting: 'mounting',
  holeDiameterMm: 'mounting',
  keyringPosition: 'mounting',
  screwCount: 'mounting',
  countersink: 'mounting',
  stakeLengthMm: 'mounting',
  magnetDiameterMm: 'mounting',
  magnetHeightMm: 'mounting',
  fitOffsetMm: 'mounting',

  chamfer: 'structure',
  brim: 'structure',
  wallMm: 'structure',

  colors: 'colors',
};
