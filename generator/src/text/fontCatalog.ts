export const FONT_CATEGORY_LABELS = {
  sans: 'Sans',
  rounded: 'Rounded',
  slab: 'Slab',
  serif: 'Serif',
  script: 'Script',
  stencil: 'Stencil',
  monospace: 'Monospace',
  pixel: 'Pixel',
  legible: 'Easy to read',
  comic: 'Comic',
} as const;
export type FontCategory = keyof typeof FONT_CATEGORY_LABELS;

/** The fonts that a design can name, in the order of the picker. Each is a weight that prints well. */
const LABEL_FONT_FILES = [
  { id: 'inter', name: 'Inter', style: '700Bold', category: 'sans' },
  { id: 'montserrat', name: 'Montserrat', style: '800ExtraBold', category: 'sans' },
  { id: 'oswald', name: 'Oswald', style: '600SemiBold', category: 'sans' },
  { id: 'bebas-neue', name: 'Bebas Neue', style: '400Regular', category: 'sans' },
  { id: 'righteous', name: 'Righteous', style: '400Regular', category: 'sans' },
  { id: 'fredoka', name: 'Fredoka', style: '600SemiBold', category: 'rounded' },
  { id: 'nunito', name: 'Nunito', style: '800ExtraBold', category: 'rounded' },
  { id: 'lilita-one', name: 'Lilita One', style: '400Regular', category: 'rounded' },
  { id: 'roboto-slab', name: 'Roboto Slab', style: '700Bold', category: 'slab' },
  { id: 'alfa-slab-one', name: 'Alfa Slab One', style: '400Regular', category: 'slab' },
  { id: 'playfair-display', name: 'Playfair Display', style: '700Bold', category: 'serif' },
  { id: 'lora', name: 'Lora', style: '700Bold', category: 'serif' },
  { id: 'pacifico', name: 'Pacifico', style: '400Regular', category: 'script' },
  { id: 'lobster', name: 'Lobster', style: '400Regular', category: 'script' },
  { id: 'courgette', name: 'Courgette', style: '400Regular', category: 'script' },
  { id: 'saira-stencil-one', name: 'Saira Stencil One', style: '400Regular', category: 'stencil' },
  { id: 'black-ops-one', name: 'Black Ops One', style: '400Regular', category: 'stencil' },
  { id: 'jetbrains-mono', name: 'JetBrains Mono', style: '800ExtraBold', category: 'monospace' },
  { id: 'press-start-2p', name: 'Press Start 2P', style: '400Regular', category: 'pixel' },
  { id: 'atkinson-hyperlegible', name: 'Atkinson Hyperlegible', style: '700Bold', category: 'legible' },
  { id: 'bangers', name: 'Bangers', style: '400Regular', category: 'comic' },
] as const;

/** The fonts that supply the characters that a label font lacks. */
const FALLBACK_FONT_FILES = [
  { id: 'noto-sans', name: 'Noto Sans', style: '700Bold', coverage: 'Latin, Greek, Cyrillic' },
  { id: 'noto-sans-arabic', name: 'Noto Sans Arabic', style: '700Bold', coverage: 'Arabic' },
  { id: 'noto-sans-hebrew', name: 'Noto Sans Hebrew', style: '700Bold', coverage: 'Hebrew' },
  { id: 'noto-sans-devanagari', name: 'Noto Sans Devanagari', style: '700Bold', coverage: 'Devanagari' },
  { id: 'noto-sans-thai', name: 'Noto Sans Thai', style: '700Bold', coverage: 'Thai' },
  { id: 'noto-sans-sc', name: 'Noto Sans SC', style: '700Bold', coverage: 'Chinese' },
  { id: 'noto-sans-jp', name: 'Noto Sans JP', style: '700Bold', coverage: 'Japanese' },
  { id: 'noto-sans-kr', name: 'Noto Sans KR', style: '700Bold', coverage: 'Korean' },
  { id: 'noto-sans-symbols-2', name: 'Noto Sans Symbols 2', style: '400Regular', coverage: 'Symbols' },
  { id: 'noto-emoji', name: 'Noto Emoji', style: '700Bold', coverage: 'Icons' },
] as const;

export type FontId = (typeof LABEL_FONT_FILES)[number]['id'];
export type FontFileId = FontId | (typeof FALLBACK_FONT_FILES)[number]['id'];

export interface FontFile {
  /** Also the name of the font's package in the `@expo-google-fonts` scope. */
  id: FontFileId;
  name: string;
  /** The directory of the `.ttf` file in that package. */
  style: string;
}

export interface LabelFont extends FontFile {
  id: FontId;
  category: FontCategory;
}

export interface FallbackFont extends FontFile {
  /** What the font is for, in the user's words. */
  coverage: string;
}

export const LABEL_FONTS: readonly LabelFont[] = LABEL_FONT_FILES;
export const FALLBACK_FONTS: readonly FallbackFont[] = FALLBACK_FONT_FILES;
export const FONT_FILES: readonly FontFile[] = [...LABEL_FONTS, ...FALLBACK_FONTS];

export const DEFAULT_FONT_ID: FontId = 'inter';

export function findLabelFont(id: string): LabelFont | undefined {
  return LABEL_FONTS.find((font) => font.id === id);
}
