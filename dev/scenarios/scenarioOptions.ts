import { Linking } from 'react-native';

/** Reads `?scenario=NAME&theme=dark&language=de` from the page's address or the launching link. */
export async function readScenarioOptions<Scenario extends { name: string }>(
  scenarios: readonly Scenario[],
) {
  const parameters = new URLSearchParams((await Linking.getInitialURL())?.split('?')[1]);
  const scenarioName = parameters.get('scenario');
  const scenario = scenarios.find(({ name }) => name === scenarioName);
  if (scenarioName && !scenario) {
    const names = scenarios.map(({ name }) => name).join(', ');
    throw new Error(`Unknown scenario "${scenarioName}". Expected one of: ${names}.`);
  }
  return {
    scenario,
    theme: (['light', 'dark'] as const).find((theme) => theme === parameters.get('theme')),
    language: parameters.get('language'),
  };
}
