// The preview runs worklets as plain functions. A phone rebuilds each from its source and a copy of its closure.
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {projectDirectory} from '../stack/paths';

type Worklet = {name: string; __closure: object};

const sourceDirectory = path.join(projectDirectory, 'src');
const workletPaths = readdirSync(sourceDirectory, {
  recursive: true,
  encoding: 'utf8',
}).filter(
  filePath =>
    filePath.endsWith('.ts') &&
    /^'worklet';/m.test(
      readFileSync(path.join(sourceDirectory, filePath), 'utf8'),
    ),
);

function isWorklet(value: unknown): value is Worklet {
  return typeof value === 'function' && '__workletHash' in value;
}

/** Captured values that a worklet runtime cannot use. `undefined` comes from a use above its definition, or an import cycle. */
function listUnusableCaptures(worklet: Worklet): string[] {
  return Object.entries(worklet.__closure ?? {})
    .filter(
      ([, value]) =>
        value === undefined ||
        (typeof value === 'function' && !isWorklet(value)),
    )
    .map(([key]) => `${worklet.name} captures ${key}`);
}

function collectWorklets(
  values: unknown[],
  worklets = new Set<Worklet>(),
): Set<Worklet> {
  for (const value of values) {
    if (isWorklet(value) && !worklets.has(value)) {
      worklets.add(value);
      collectWorklets(Object.values(value.__closure ?? {}), worklets);
    }
  }
  return worklets;
}

it.each(workletPaths)('%s captures only data and worklets', filePath => {
  const exportedValues = Object.values(
    jest.requireActual<object>(path.join(sourceDirectory, filePath)),
  );

  const worklets = [...collectWorklets(exportedValues)];

  expect(worklets).not.toHaveLength(0);
  expect(worklets.flatMap(listUnusableCaptures)).toEqual([]);
});
