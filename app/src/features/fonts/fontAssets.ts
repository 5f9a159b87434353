// Each import names one weight. A package's root would bundle all of its weights.
import { AlfaSlabOne_400Regular } from '@expo-google-fonts/alfa-slab-one/400Regular';
import { AtkinsonHyperlegible_700Bold } from '@expo-google-fonts/atkinson-hyperlegible/700Bold';
import { Bangers_400Regular } from '@expo-google-fonts/bangers/400Regular';
import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { BlackOpsOne_400Regular } from '@expo-google-fonts/black-ops-one/400Regular';
import { Courgette_400Regular } from '@expo-google-fonts/courgette/400Regular';
import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_800ExtraBold } from '@expo-google-fonts/jetbrains-mono/800ExtraBold';
import { LilitaOne_400Regular } from '@expo-google-fonts/lilita-one/400Regular';
import { Lobster_400Regular } from '@expo-google-fonts/lobster/400Regular';
import { Lora_700Bold } from '@expo-google-fonts/lora/700Bold';
import { Montserrat_800ExtraBold } from '@expo-google-fonts/montserrat/800ExtraBold';
import { NotoEmoji_700Bold } from '@expo-google-fonts/noto-emoji/700Bold';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import { NotoSansArabic_700Bold } from '@expo-google-fonts/noto-sans-arabic/700Bold';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { NotoSansHebrew_700Bold } from '@expo-google-fonts/noto-sans-hebrew/700Bold';
import { NotoSansJP_700Bold } from '@expo-google-fonts/noto-sans-jp/700Bold';
import { NotoSansKR_700Bold } from '@expo-google-fonts/noto-sans-kr/700Bold';
import { NotoSansSC_700Bold } from '@expo-google-fonts/noto-sans-sc/700Bold';
import { NotoSansSymbols2_400Regular } from '@expo-google-fonts/noto-sans-symbols-2/400Regular';
import { NotoSansThai_700Bold } from '@expo-google-fonts/noto-sans-thai/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Oswald_600SemiBold } from '@expo-google-fonts/oswald/600SemiBold';
import { Pacifico_400Regular } from '@expo-google-fonts/pacifico/400Regular';
import { PlayfairDisplay_700Bold } from '@expo-google-fonts/playfair-display/700Bold';
import { PressStart2P_400Regular } from '@expo-google-fonts/press-start-2p/400Regular';
import { Righteous_400Regular } from '@expo-google-fonts/righteous/400Regular';
import { RobotoSlab_700Bold } from '@expo-google-fonts/roboto-slab/700Bold';
import { SairaStencilOne_400Regular } from '@expo-google-fonts/saira-stencil-one/400Regular';
import type { FontFileId } from '@label-designer/generator/text/fontCatalog';

/** The bundler's asset module of each font file. Importing it reads no file. */
export const FONT_ASSETS: Record<FontFileId, number> = {
  'alfa-slab-one': AlfaSlabOne_400Regular,
  'atkinson-hyperlegible': AtkinsonHyperlegible_700Bold,
  bangers: Bangers_400Regular,
  'bebas-neue': BebasNeue_400Regular,
  'black-ops-one': BlackOpsOne_400Regular,
  courgette: Courgette_400Regular,
  fredoka: Fredoka_600SemiBold,
  inter: Inter_700Bold,
  'jetbrains-mono': JetBrainsMono_800ExtraBold,
  'lilita-one': LilitaOne_400Regular,
  lobster: Lobster_400Regular,
  lora: Lora_700Bold,
  montserrat: Montserrat_800ExtraBold,
  'noto-emoji': NotoEmoji_700Bold,
  'noto-sans': NotoSans_700Bold,
  'noto-sans-arabic': NotoSansArabic_700Bold,
  'noto-sans-devanagari': NotoSansDevanagari_700Bold,
  'noto-sans-hebrew': NotoSansHebrew_700Bold,
  'noto-sans-jp': NotoSansJP_700Bold,
  'noto-sans-kr': NotoSansKR_700Bold,
  'noto-sans-sc': NotoSansSC_700Bold,
  'noto-sans-symbols-2': NotoSansSymbols2_400Regular,
  'noto-sans-thai': NotoSansThai_700Bold,
  nunito: Nunito_800ExtraBold,
  oswald: Oswald_600SemiBold,
  pacifico: Pacifico_400Regular,
  'playfair-display': PlayfairDisplay_700Bold,
  'press-start-2p': PressStart2P_400Regular,
  righteous: Righteous_400Regular,
  'roboto-slab': RobotoSlab_700Bold,
  'saira-stencil-one': SairaStencilOne_400Regular,
};
