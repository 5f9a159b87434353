export const BRAILLE_DOT_DIAMETER_MM = 1.5;
export const BRAILLE_DOT_HEIGHT_MM = 0.6;

/** The distance between the centres of neighbouring dots in a cell. */
export const BRAILLE_DOT_PITCH_MM = 2.5;
export const BRAILLE_CELL_PITCH_MM = 6;
export const BRAILLE_LINE_PITCH_MM = 10;

/** The clearance between raised letters and the Braille below them. */
export const BRAILLE_CAPTION_GAP_MM = 9.5;
