import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { findClassNames } from '../test/findClassNames';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const SOURCE_DIRECTORIES = ['adapters', 'components', 'navigation', 'screens', 'theme'];

function listSourceFiles() {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    fs
      .readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true })
      .map((file) => path.join(directory, file)),
  ).filter((file) => /(?<!\.test)\.tsx?$/.test(file));
}

function findUnsupportedClasses(classNames) {
  const output = execFileSync(process.execPath, ['test/compileNativeStyles.js'], {
    cwd: PROJECT_DIRECTORY,
    input: classNames.join(' '),
  });
  const rules = new Map(Object.entries(JSON.parse(output.toString()).rules));
  return classNames.filter((className) => !rules.has(className) || rules.get(className).warnings);
}

test('finds the classes of props, clsx calls and lookup tables, but not their conditions', () => {
  const source = `
    const SIZE_CLASSES = { small: 'h-4' };
    <View role="list" className={clsx('flex-1 p-2', tone === 'info' && 'bg-info', size === 'large' ? 'w-8' : 'w-4')} />;
  `;

  expect(findClassNames('example.tsx', source)).toEqual(['h-4', 'flex-1', 'p-2', 'bg-info', 'w-8', 'w-4']);
});

test('detects browser-only and misspelled classes', () => {
  const unsupportedClasses = ['grid', 'space-x-2', 'divide-y', 'truncate', 'fixed', 'w-fit', 'bg-primry'];

  expect(findUnsupportedClasses([...unsupportedClasses, 'flex-1', 'bg-primary'])).toEqual(unsupportedClasses);
});

test('every class in the sources has a native style', () => {
  const usages = listSourceFiles().flatMap((file) => {
    const source = fs.readFileSync(path.join(PROJECT_DIRECTORY, file), 'utf8');
    return findClassNames(file, source).map((className) => ({ file, className }));
  });

  const unsupportedClasses = new Set(findUnsupportedClasses(usages.map(({ className }) => className)));

  expect(usages.length).toBeGreaterThan(0);
  expect(usages.filter(({ className }) => unsupportedClasses.has(className))).toEqual([]);
});
