import * as z from 'zod';

const ADDRESS =
  /^(?:(https?):\/\/)?([^\s/?#@:]+|\[[\da-f:]+\])(:\d{1,5})?(?:[/?#].*)?$/i;

/** Takes a bare name or any link from the server, and gives its origin. */
export function serverAddress({
  allowHttp,
}: {
  allowHttp: boolean;
}): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .min(1)
    .refine((text) => ADDRESS.test(text), {
      params: {problem: 'welcome.server.malformed'},
    })
    .transform((text) => {
      const [, scheme = 'https', host, port = ''] = ADDRESS.exec(text) ?? [];
      return `${scheme}://${host}${port}`.toLowerCase();
    })
    .refine((origin) => allowHttp || origin.startsWith('https:'), {
      params: {problem: 'welcome.server.httpsNeeded'},
    });
}
