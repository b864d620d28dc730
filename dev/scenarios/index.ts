import { dashboardScenarios } from './dashboard';
import { homeScenarios } from './home';
import { pairingScenarios } from './pairing';
import { projectionScenarios } from './projection';
import { settingsScenarios } from './settings';

export const scenarios = [
  ...pairingScenarios,
  ...homeScenarios,
  ...projectionScenarios,
  ...dashboardScenarios,
  ...settingsScenarios,
];
