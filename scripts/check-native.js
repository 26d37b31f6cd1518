// All of a native build that needs neither Xcode nor the Android SDK: autolinking, codegen, Metro and hermesc.
import assert from 'node:assert/strict';
import * as fs from 'node:fs';
import {createRequire} from 'node:module';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {installDependencies} from './lib/dependencies.js';
import {ROOT, run, runSteps, runTool} from './lib/run.js';

const APP = join(ROOT, 'app');
const PLATFORMS = ['android', 'ios'];
const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

await installDependencies();
const require = createRequire(join(APP, 'index.js'));
const output = fs.mkdtempSync(join(tmpdir(), 'reception-native-'));

const reactNative = (args, options) =>
  runTool('react-native', args, {cwd: APP, ...options});

function folderOf(name) {
  const folders = require.resolve.paths(name).map((path) => join(path, name));
  return folders.find((folder) => fs.existsSync(folder));
}

const manifestOf = (name) => require(join(folderOf(name), 'package.json'));

const nativeLibraries = Object.keys(
  require('./package.json').dependencies,
).filter((name) => fs.existsSync(join(folderOf(name), 'android')));

async function checkAutolinking() {
  const {dependencies} = JSON.parse(
    await reactNative(['config'], {stdio: ['ignore', 'pipe', 'inherit']}),
  );
  for (const name of nativeLibraries) {
    const {android, ios} = dependencies[name]?.platforms ?? {};
    assert(android?.sourceDir, `${name} is not linked on Android`);
    assert(ios?.podspecPath, `${name} is not linked on iOS`);
  }
  console.log(
    `${nativeLibraries.length} libraries are linked on both platforms`,
  );
}

async function checkCodegen(platform) {
  const folder = join(output, `codegen-${platform}`);
  await reactNative(
    ['codegen', '--platform', platform, '--outputPath', folder],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const generated = fs.readdirSync(folder, {recursive: true}).join('\n');
  const specs = nativeLibraries.flatMap(
    (name) => manifestOf(name).codegenConfig?.name ?? [],
  );
  for (const spec of specs) {
    assert(generated.includes(spec), `Nothing was generated for ${spec}`);
  }
  console.log(`${specs.length} specifications were generated`);
}

async function checkBundle(platform) {
  const bundle = join(output, `${platform}.js`);
  await reactNative([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--assets-dest=${join(output, platform)}`,
  ]);
  const hermesc = join(folderOf('hermes-compiler'), 'hermesc', HERMESC);
  const bytecode = `${bundle}.hbc`;
  await run(hermesc, ['-w', '-O', '-emit-binary', '-out', bytecode, bundle]);
  console.log(
    `${(fs.statSync(bytecode).size / 1e6).toFixed(1)} MB of bytecode`,
  );
}

await runSteps([
  ['autolinking', checkAutolinking],
  ...PLATFORMS.flatMap((platform) => [
    [`${platform} codegen`, () => checkCodegen(platform)],
    [`${platform} bundle`, () => checkBundle(platform)],
  ]),
]);
fs.rmSync(output, {recursive: true});
