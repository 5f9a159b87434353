import type { DesignField, DesignParams } from './params';

export const TEMPLATE_CATEGORIES = [
  'labels',
  'keychains',
  'organizers',
  'accessibility',
  'bricks',
  'qr',
] as const;
export type TemplateCategory = (typeof TEMPLATE_CATEGORIES)[number];

export const CATEGORY_NAMES: Record<TemplateCategory, string> = {
  labels: 'Labels',
  keychains: 'Keychains',
  organizers: 'Organizers',
  accessibility: 'Accessibility',
  bricks: 'Bricks',
  qr: 'QR',
};

export interface Template {
  /** Stored in saved designs, so it must never change. */
  id: string;
  name: string;
  category: TemplateCategory;
  /** Search terms besides the name and the category. */
  keywords: string[];
  /** The background of the gallery card in the light theme, as `#RRGGBB`. */
  tint: string;
  defaults: DesignParams;
  /** The fields that the editor does not let the user change. */
  lockedFields: DesignField[];
}

type TemplateDefinition = Omit<Template, 'defaults' | 'lockedFields'> & {
  defaults: Partial<DesignParams>;
  lockedFields?: DesignField[];
};

export const BASE_DEFAULTS: DesignParams = {
  text: '',
  fontId: 'inter',
  fontSizeMm: 10,
  lineSpacing: 1,
  textAlign: 'center',
  letterSpacingMm: 0,
  secondaryLineScale: 1,
  strokeOffsetMm: 0,
  textOffsetXMm: 0,
  textOffsetYMm: 0,
  wordWrap: false,
  autoFit: true,

  embossMode: 'raised',
  reliefMm: 1.2,
  inlay: false,
  brailleCaption: false,
  qrPayload: null,

  shape: 'rounded',
  widthMm: 80,
  heightMm: 25,
  baseThicknessMm: 3,
  cornerRadiusMm: 4,
  autoWidth: false,
  border: false,

  mounting: 'none',
  holeDiameterMm: 4,
  keyringPosition: 'left',
  screwCount: 2,
  countersink: false,
  stakeLengthMm: 60,
  magnetDiameterMm: 10,
  magnetHeightMm: 2,
  fitOffsetMm: 0,

  chamfer: false,
  brim: false,
  wallMm: 1.2,

  colors: { base: '#FFFFFF', text: '#16181D', border: '#16181D' },
};

/** Completes `definition` with the parameters that all templates share. */
export function defineTemplate({ defaults, lockedFields = [], ...definition }: TemplateDefinition): Template {
  return { ...definition, lockedFields, defaults: { ...BASE_DEFAULTS, ...defaults } };
}
