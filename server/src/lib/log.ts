import {pino, type DestinationStream, type Logger} from 'pino';

export function createLog(destination?: DestinationStream): Logger {
  return pino(
    {
      base: undefined,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: {level: (level) => ({level})},
      serializers: {
        // An error's other fields can hold a row's values or a request's address.
        err: ({name, code, stack}: Error & {code?: string}) => ({
          name,
          code,
          stack,
        }),
      },
    },
    destination,
  );
}
