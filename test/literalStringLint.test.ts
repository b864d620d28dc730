import { spawnSync } from 'node:child_process';

function lintScreen(source) {
  const options = ['--stdin', '--stdin-filename', 'src/screens/Example.tsx', '--format', 'json'];
  const { stdout } = spawnSync(
    process.execPath,
    ['node_modules/eslint/bin/eslint.js', ...options],
    { input: source },
  );
  return JSON.parse(stdout)[0].messages.filter(
    ({ ruleId }) => ruleId === 'i18next/no-literal-string',
  );
}

it.each([
  ['as a child', '<AppText>Hello</AppText>'],
  ['as a label', '<PillButton label="Hello" icon="home" />'],
])('fails lint on a literal string %s in a screen', (_description, element) => {
  expect(lintScreen(`export const Example = () => ${element};`)).toHaveLength(1);
});
