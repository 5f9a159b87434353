import type { Scenario } from '../scenario';
import { galleryScenarios } from './gallery';

export const SCENARIOS: Scenario[] = [...galleryScenarios];
