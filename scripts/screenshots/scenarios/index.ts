import type { Scenario } from '../scenario';
import { galleryScenarios } from './gallery';
import { licencesScenarios } from './licences';
import { printerScenarios } from './printer';

export const SCENARIOS: Scenario[] = [...galleryScenarios, ...printerScenarios, ...licencesScenarios];
