// Installs and builds what is missing, then becomes `reception serve`.
import {buildAll} from './lib/bundles.js';
import {installDependencies} from './lib/dependencies.js';

// npm passes SIGTERM only to the shell between us, and Debian's ends without passing it on.
if (process.env.npm_lifecycle_event) {
  const shell = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid !== shell) {
      clearInterval(watch);
      process.kill(process.pid, 'SIGTERM');
    }
  }, 250).unref();
}

await installDependencies();
await buildAll();

process.argv.splice(2, 0, 'serve');
await import('../dist/reception.js');
