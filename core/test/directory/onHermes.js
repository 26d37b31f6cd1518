import {markMatches} from '../../src/directory/marks';
import {readQuery} from '../../src/directory/query';
import {CASES, isListed} from './cases';

globalThis.print(
  JSON.stringify({
    engine: typeof globalThis.HermesInternal,
    listed: CASES.map(isListed),
    marked: markMatches('van der Mül', readQuery('muel')),
  }),
);
