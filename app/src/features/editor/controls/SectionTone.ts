import { createContext } from 'react';
import type { Tone } from '../../../ui/theme';

/** The colour of the enclosing section, which its controls take. */
export const SectionTone = createContext<Tone>('neutral');
