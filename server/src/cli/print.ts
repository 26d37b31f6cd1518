/** Standard output is for the operator to read; the log goes to standard error. */
export function print(text: string): void {
  process.stdout.write(`${text}\n`);
}
