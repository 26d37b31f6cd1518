// `npm test` runs every stage. `npm test -- STAGE [ARGUMENTS]` runs one, and hands the arguments to its tool.
import {join} from 'node:path';
import {buildAll} from './lib/bundles.js';
import {chromiumOnPath} from './lib/chromium.js';
import {installDependencies} from './lib/dependencies.js';
import {ROOT, run, runSteps, runTool} from './lib/run.js';

const TYPESCRIPT_PROJECTS = [
  'core',
  'server',
  'app',
  'app/tsconfig.web.json',
  'app/web/worker',
];

const STAGES = {
  lint: (args) => run('npm', ['run', '--silent', 'lint', '--', ...args]),
  format: (args) => runTool('prettier', ['.', '--check', ...args]),
  types: (args) => runTool('tsc', ['--build', ...TYPESCRIPT_PROJECTS, ...args]),
  vitest: async (args) => {
    await buildAll();
    await runTool('vitest', ['run', ...args]);
  },
  jest: (args) => runTool('jest', args, {cwd: join(ROOT, 'app')}),
  playwright: async (args) => {
    await buildAll();
    if (!chromiumOnPath()) {
      await runTool('playwright', ['install', 'chromium']);
    }
    await runTool('playwright', ['test', ...args]);
  },
};

const [chosen, ...args] = process.argv.slice(2);
const names = Object.keys(STAGES);
if (chosen && !names.includes(chosen)) {
  console.error(`No stage is named "${chosen}". Stages: ${names.join(', ')}.`);
  process.exit(2);
}

await installDependencies();
await runSteps(
  (chosen ? [chosen] : names).map((name) => [name, () => STAGES[name](args)]),
);
