/** Colours that filament is commonly sold in. */
export const FILAMENT_COLORS = [
  { name: 'White', hex: '#FFFFFF' },
  { name: 'Cream', hex: '#F5E6C8' },
  { name: 'Silver', hex: '#B8BCC2' },
  { name: 'Grey', hex: '#6B7078' },
  { name: 'Black', hex: '#1A1A1A' },
  { name: 'Brown', hex: '#7B4A2B' },
  { name: 'Red', hex: '#D92D20' },
  { name: 'Orange', hex: '#F97316' },
  { name: 'Gold', hex: '#D4A537' },
  { name: 'Yellow', hex: '#FACC15' },
  { name: 'Lime', hex: '#84CC16' },
  { name: 'Green', hex: '#1F7A45' },
  { name: 'Teal', hex: '#14A8A0' },
  { name: 'Sky blue', hex: '#5BB8F5' },
  { name: 'Blue', hex: '#2557E0' },
  { name: 'Navy', hex: '#1E3A8A' },
  { name: 'Purple', hex: '#7C3AED' },
  { name: 'Pink', hex: '#F472B6' },
];

export function getColorName(hex: string): string {
  return FILAMENT_COLORS.find((color) => color.hex === hex.toUpperCase())?.name ?? hex.toUpperCase();
}
