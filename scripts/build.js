// Writes dist/reception.js and, unless --server is given, dist/web. What is up to date is skipped.
import {parseArgs} from 'node:util';
import {buildAll, buildServer} from './lib/bundles.js';
import {installDependencies} from './lib/dependencies.js';

const {values} = parseArgs({options: {server: {type: 'boolean'}}});

await installDependencies();
await (values.server ? buildServer() : buildAll());
