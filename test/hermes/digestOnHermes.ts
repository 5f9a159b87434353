import path from 'node:path';
import { runOnHermes } from '../../scripts/lib/hermes/runOnHermes';

/** Runs `digestDesigns` on Hermes. */
export function digestOnHermes(designs) {
  const textSamples = designs.map(({ params }) => params);
  return runOnHermes(path.join(import.meta.dirname, 'hermesEntry.ts'), designs, textSamples);
}
