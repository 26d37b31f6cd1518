import {fork} from 'node:child_process';
import {createRequire} from 'node:module';
import {extname} from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import pLimit from 'p-limit';
import {ApiError} from '../../lib/apiError';
import type {FilePerson} from './people';
import type {Answer, Question} from './staffFileReader';

const HEAP_MB = 512;
const TIMEOUT_MS = 60_000;
/** How the reader ends when it runs out of memory or of time. */
const EXHAUSTED = ['SIGABRT', 'SIGTRAP', 'SIGKILL'];

// The build puts the reader beside the bundle; tests run it from source.
const extension = extname(import.meta.url) === '.ts' ? '.ts' : '.js';
const READER = fileURLToPath(
  new URL(`./staffFileReader${extension}`, import.meta.url),
);
const LOADER =
  extension === '.ts'
    ? [
        '--import',
        pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href,
      ]
    : [];

const oneAtATime = pLimit(1);

/** A large file takes seconds to parse and a hostile one any amount of memory, so another process does it. */
export async function readStaffFile(question: Question): Promise<FilePerson[]> {
  const answer = await oneAtATime(ask, question);
  if ('code' in answer) {
    throw new ApiError(answer.code, {message: answer.message});
  }
  return answer.people;
}

function ask(question: Question): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const reader = fork(READER, {
      execArgv: [...LOADER, `--max-old-space-size=${HEAP_MB}`],
      serialization: 'advanced',
      stdio: 'ignore',
      timeout: TIMEOUT_MS,
      killSignal: 'SIGKILL',
    });
    reader.on('message', (answer: Answer) => {
      resolve(answer);
      reader.disconnect();
    });
    reader.on('error', reject);
    reader.on('exit', (code, signal) =>
      reject(
        signal && EXHAUSTED.includes(signal)
          ? new ApiError('too_large', {
              message: 'The file has too many cells to read.',
            })
          : new Error(`${READER} ended with ${signal ?? code}`),
      ),
    );
    reader.send(question);
  });
}
