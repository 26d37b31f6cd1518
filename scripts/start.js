// Installs and builds what is missing, then becomes `reception serve`, so that signals reach the server itself.
import {buildAll} from './lib/bundles.js';
import {installDependencies} from './lib/dependencies.js';

await installDependencies();
await buildAll();

process.argv.splice(2, 0, 'serve');
await import('../dist/reception.js');
