import '../../scripts/lib/hermes/installGlobals';
import { startProgram } from '../../scripts/lib/hermes/startProgram';
import { digestDesigns } from './digestDesigns';

startProgram(digestDesigns);
