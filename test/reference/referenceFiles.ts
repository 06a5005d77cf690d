import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Reads a third-party file that may not be committed. See docs/architecture.md. */
export const readReferenceFile = (relativePath) => {
  const directory = process.env.REFERENCE_DIRECTORY;
  if (!directory) throw new Error('REFERENCE_DIRECTORY is not set');
  return readFileSync(path.join(directory, relativePath));
};
