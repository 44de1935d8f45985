import { spawnSync } from 'node:child_process';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const ESLINT_PATH = path.join(ROOT_DIRECTORY, 'node_modules/eslint/bin/eslint.js');

/** Uses a child process, because the Jest setup deletes APIs that ESLint needs. */
function lintSource(filePath, source) {
  const { stdout } = spawnSync(
    process.execPath,
    [ESLINT_PATH, '--format', 'json', '--stdin', '--stdin-filename', filePath],
    { cwd: ROOT_DIRECTORY, input: source, encoding: 'utf8' },
  );
  return JSON.parse(stdout)[0].messages;
}

test('ESLint rejects upward imports, development imports and APIs that Hermes lacks', () => {
  const violations = [
    ["export { getToday } from '@/lib/journal/journal';", 'import/no-restricted-paths'],
    ["export { useToday } from '../../hooks/useToday';", 'import/no-restricted-paths'],
    ["export { createRandom } from '@/dev/sample/random';", 'import/no-restricted-paths'],
    ['export const sorted = [2, 1].toSorted();', 'no-restricted-properties'],
    ['export const segmenter = new Intl.Segmenter();', 'no-restricted-properties'],
  ];

  const messages = lintSource(
    'lib/kakeibo/example.ts',
    violations.map(([code]) => code).join('\n'),
  );

  expect(messages).toMatchObject(
    violations.map(([, ruleId], index) => ({ line: index + 1, ruleId, severity: 2 })),
  );
});
