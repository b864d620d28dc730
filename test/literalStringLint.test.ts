import { spawnSync } from 'node:child_process';

const SOURCE_LINES = [
  'export const ChildExample = () => <AppText>Hello</AppText>;',
  'export const LabelExample = () => <PillButton label="Hello" icon="home" />;',
];

function findLiteralStringErrors(source: string) {
  const options = ['--stdin', '--stdin-filename', 'src/screens/Example.tsx', '--format', 'json'];
  const { stdout } = spawnSync(
    process.execPath,
    ['node_modules/eslint/bin/eslint.js', ...options],
    { input: source, encoding: 'utf8' },
  );
  return JSON.parse(stdout)[0].messages.filter(
    ({ ruleId }) => ruleId === 'i18next/no-literal-string',
  );
}

// One run serves both tests, because ESLint takes seconds to start.
const errors = findLiteralStringErrors(SOURCE_LINES.join('\n'));

it.each([
  ['as a child', 1],
  ['as a label', 2],
])('fails lint on a literal string %s in a screen', (_description, lineNumber) => {
  expect(errors.filter(({ line }) => line === lineNumber)).toHaveLength(1);
});
