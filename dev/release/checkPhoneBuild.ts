// Runs the parts of a phone build that need no platform SDK, and checks their output.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {demoCoach, demoLearner, rangeCoach} from '../seed/demoAccounts';
import {projectDirectory} from '../stack/paths';

const platforms = ['ios', 'android'] as const;
const outputDirectory = path.join(projectDirectory, 'build/phone');
const apiUrl = 'https://api.example.com';
const hermescDirectory =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

type Platform = (typeof platforms)[number];

function runTool(relativePath: string, toolArguments: string[]): string {
  return execFileSync(
    path.join(projectDirectory, 'node_modules', relativePath),
    toolArguments,
    {
      cwd: projectDirectory,
      encoding: 'utf8',
      maxBuffer: Infinity,
      env: {...process.env, THROUGHLINE_API_URL: apiUrl},
    },
  );
}

function hasPodspec(packageName: string): boolean {
  const entries = fs.readdirSync(
    path.join(projectDirectory, 'node_modules', packageName),
  );
  return entries.some(entry => entry.endsWith('.podspec'));
}

function checkAutolinking(): void {
  const manifest = JSON.parse(
    fs.readFileSync(path.join(projectDirectory, 'package.json'), 'utf8'),
  );
  const nativePackages = Object.keys(manifest.dependencies)
    .filter(hasPodspec)
    .filter(name => name !== 'react-native');
  const {dependencies} = JSON.parse(runTool('.bin/react-native', ['config']));
  for (const packageName of nativePackages) {
    for (const platform of platforms) {
      assert(
        dependencies[packageName]?.platforms[platform],
        `${packageName} is not autolinked on ${platform}`,
      );
    }
  }
  console.log(
    `Autolinking: ${nativePackages.length} native packages on both platforms`,
  );
}

function checkCodegen(platform: Platform): void {
  const outputPath = path.join(outputDirectory, `codegen-${platform}`);
  runTool('.bin/react-native', [
    'codegen',
    '--path',
    projectDirectory,
    '--platform',
    platform,
    '--outputPath',
    outputPath,
  ]);
  console.log(`Codegen: ${platform}`);
}

function checkReleaseBundle(platform: Platform): void {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runTool('.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in the native builds, hermesc minifies.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  const devSources = sources.filter(source =>
    /^(dev|e2e)\//.test(path.relative(projectDirectory, source)),
  );
  assert(
    sources.some(source => source.endsWith('src/App.tsx')),
    `The ${platform} source map lacks src/App.tsx`,
  );
  assert.deepEqual(
    devSources,
    [],
    `The ${platform} bundle contains development modules`,
  );

  const code = fs.readFileSync(bundlePath, 'utf8');
  assert(
    code.includes(apiUrl),
    `The ${platform} bundle lacks THROUGHLINE_API_URL ${apiUrl}`,
  );
  for (const {email} of [demoLearner, demoCoach, rangeCoach]) {
    assert(
      !code.includes(email),
      `The ${platform} bundle contains the test login ${email}`,
    );
  }

  const bytecodePath = `${bundlePath}.hbc`;
  runTool(`hermes-compiler/hermesc/${hermescDirectory}/hermesc`, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const sizeMb = (fs.statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `Release bundle: ${platform}, ${sources.length} modules, ${sizeMb} MB of bytecode`,
  );
}

fs.rmSync(outputDirectory, {recursive: true, force: true});
fs.mkdirSync(outputDirectory, {recursive: true});
checkAutolinking();
for (const platform of platforms) {
  checkCodegen(platform);
  checkReleaseBundle(platform);
}
