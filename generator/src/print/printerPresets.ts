import type { Printer } from './printer';

export const PRINTER_BRANDS = ['Bambu Lab', 'Prusa', 'Creality'] as const;
export type PrinterBrand = (typeof PRINTER_BRANDS)[number];

type PresetSettings = Pick<
  Printer,
  'bedWidthMm' | 'bedDepthMm' | 'excludedCorner' | 'slicer' | 'isMultiColor'
>;

export interface PrinterPreset {
  id: string;
  brand: PrinterBrand;
  model: string;
  /** `slicer` and `isMultiColor` are the model's usual setup, which the user can change. */
  settings: PresetSettings;
}

const BRAND_SETUPS: Record<PrinterBrand, Pick<Printer, 'slicer' | 'isMultiColor'>> = {
  'Bambu Lab': { slicer: 'standard', isMultiColor: true },
  Prusa: { slicer: 'prusaSlicer2', isMultiColor: false },
  Creality: { slicer: 'standard', isMultiColor: false },
};

/** The P1 and X1 series keep this corner of the bed clear for the filament cutter. */
const CUTTER_CORNER = { widthMm: 18, depthMm: 28 };

function createPreset(
  id: string,
  brand: PrinterBrand,
  model: string,
  [bedWidthMm, bedDepthMm]: [number, number],
  overrides: Partial<PresetSettings> = {},
): PrinterPreset {
  const settings = { bedWidthMm, bedDepthMm, excludedCorner: null, ...BRAND_SETUPS[brand], ...overrides };
  return { id, brand, model, settings };
}

export const PRINTER_PRESETS: readonly PrinterPreset[] = [
  createPreset('bambu-a1-mini', 'Bambu Lab', 'A1 mini', [180, 180]),
  createPreset('bambu-a1', 'Bambu Lab', 'A1', [256, 256]),
  createPreset('bambu-p1', 'Bambu Lab', 'P1S / P1P', [256, 256], { excludedCorner: CUTTER_CORNER }),
  createPreset('bambu-p2s', 'Bambu Lab', 'P2S', [256, 256]),
  createPreset('bambu-x1', 'Bambu Lab', 'X1 Carbon / X1E', [256, 256], { excludedCorner: CUTTER_CORNER }),
  // The area that both nozzles reach.
  createPreset('bambu-h2d', 'Bambu Lab', 'H2D', [300, 320]),
  createPreset('bambu-h2s', 'Bambu Lab', 'H2S', [340, 320]),
  createPreset('prusa-mini', 'Prusa', 'MINI / MINI+', [180, 180]),
  createPreset('prusa-mk3', 'Prusa', 'MK3S / MK3S+', [250, 210]),
  createPreset('prusa-mk4', 'Prusa', 'MK4 / MK4S', [250, 210]),
  createPreset('prusa-core-one', 'Prusa', 'CORE One', [250, 220]),
  createPreset('prusa-xl', 'Prusa', 'XL', [360, 360], { isMultiColor: true }),
  createPreset('creality-ender-3', 'Creality', 'Ender-3 / V2 / S1', [220, 220]),
  createPreset('creality-ender-3-v3', 'Creality', 'Ender-3 V3 / SE / KE', [220, 220]),
  createPreset('creality-k1', 'Creality', 'K1 / K1C', [220, 220]),
  createPreset('creality-k1-max', 'Creality', 'K1 Max', [300, 300]),
  createPreset('creality-k2-plus', 'Creality', 'K2 Plus', [350, 350], { isMultiColor: true }),
  createPreset('creality-hi', 'Creality', 'Hi', [260, 260], { isMultiColor: true }),
];

export function findPrinterPreset(presetId: string | null): PrinterPreset | undefined {
  return PRINTER_PRESETS.find((preset) => preset.id === presetId);
}

export function getPrinterName(printer: Printer): string {
  const preset = findPrinterPreset(printer.presetId);
  return preset ? `${preset.brand} ${preset.model}` : 'Custom printer';
}
