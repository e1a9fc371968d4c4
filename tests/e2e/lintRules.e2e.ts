import { spawnSync } from 'node:child_process';
import { expect, test } from '@playwright/test';

/** With type information, the parser would build the whole project and, in CI, ignore stdin. */
const UNTYPED_LINT_ARGUMENTS = [
  '--parser-options=project:false',
  '--rule=@typescript-eslint/no-floating-promises:off',
  '--rule=@typescript-eslint/no-misused-promises:off',
  '--rule=@typescript-eslint/switch-exhaustiveness-check:off',
];

/**
 * Lints `lines` as the content of `filePath`, and returns a `[line, ruleId]` pair for each violated
 * restriction. It runs the CLI because ESLint's plugins do not load under Playwright's module hooks.
 */
function listViolations(filePath, lines) {
  const { stdout } = spawnSync(
    'npx',
    [
      'eslint',
      '--format=json',
      '--stdin',
      `--stdin-filename=${filePath}`,
      ...UNTYPED_LINT_ARGUMENTS,
    ],
    { input: lines.join(';\n'), encoding: 'utf8', stdio: ['pipe', 'pipe', 'inherit'] },
  );
  const [{ messages }] = JSON.parse(stdout);
  return messages
    .filter(({ fatal, ruleId }) => fatal || /no-restricted-|no-nodejs-modules/.test(ruleId))
    .map(({ line, ruleId }) => [lines[line - 1], ruleId]);
}

const UNAVAILABLE_APIS = [
  ['[2, 1].toSorted()', 'no-restricted-properties'],
  ['Array.fromAsync([])', 'no-restricted-properties'],
  ["RegExp.escape('.')", 'no-restricted-properties'],
  ['Symbol.dispose', 'no-restricted-properties'],
  ["Uint8Array.fromBase64('')", 'no-restricted-properties'],
  ['new Uint8Array(1).toHex()', 'no-restricted-properties'],
  ['new Intl.Segmenter()', 'no-restricted-properties'],
  ['new Intl.PluralRules()', 'no-restricted-properties'],
  ["Buffer.from('')", 'no-restricted-globals'],
  ['crypto.randomUUID()', 'no-restricted-globals'],
  ['Temporal.Now', 'no-restricted-globals'],
  ['WebAssembly.Module', 'no-restricted-globals'],
  ['document.title', 'no-restricted-globals'],
  ["fetch('/')", 'no-restricted-globals'],
  ['/a/v', 'no-restricted-syntax'],
];

const FORBIDDEN_IMPORTS = {
  'src/domain/example.ts': ['../services/device', '../database/settings'],
  'src/pdf/example.ts': ['../database/settings', '../storage/fileStore'],
  'src/ui/Example.tsx': ['../database/settings', '../platform/clock'],
  'src/commands/example.ts': ['../platform/clock', '../App'],
  'src/App.tsx': ['./platform/clock', '../dev/fakes/fakeDevice'],
  'index.ts': ['./dev/fakes/fakeDevice', './tests/support/builders'],
};

test('rejects the APIs that Hermes lacks, the DOM and the network', () => {
  const lines = UNAVAILABLE_APIS.map(([expression]) => expression);
  expect(listViolations('src/domain/example.ts', lines)).toEqual(UNAVAILABLE_APIS);
});

test('rejects a Node module', () => {
  expect(listViolations('src/domain/example.ts', ["import 'node:fs'"])).toEqual([
    ["import 'node:fs'", 'import/no-nodejs-modules'],
  ]);
});

for (const [filePath, specifiers] of Object.entries(FORBIDDEN_IMPORTS)) {
  test(`rejects imports against the layering in ${filePath}`, () => {
    const lines = specifiers.map((specifier) => `import '${specifier}'`);
    expect(listViolations(filePath, lines)).toEqual(
      lines.map((line) => [line, 'import/no-restricted-paths']),
    );
  });
}

test('accepts an import that follows the layering', () => {
  expect(listViolations('src/commands/example.ts', ["import '../domain/errors'"])).toEqual([]);
});
