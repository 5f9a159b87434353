import type { Scenario } from '../scenario';
import { accountScenarios } from './account';
import { appScenarios } from './app';
import { authScenarios } from './auth';
import { editorScenarios } from './editor';
import { exportScenarios } from './export';
import { batchScenarios } from './batch';
import { designsScenarios } from './designs';
import { galleryScenarios } from './gallery';
import { licencesScenarios } from './licences';
import { printerScenarios } from './printer';

export const SCENARIOS: Scenario[] = [
  ...appScenarios,
  ...galleryScenarios,
  ...editorScenarios,
  ...authScenarios,
  ...designsScenarios,
  ...accountScenarios,
  ...printerScenarios,
  ...licencesScenarios,
  ...exportScenarios,
  ...batchScenarios,
];
