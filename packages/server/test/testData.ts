import path from 'node:path';

/** Returns the absolute path of a file under TEST_DATA_DIR. */
export function getTestDataPath(relativePath: string): string {
  const dataDirectory = process.env.TEST_DATA_DIR;
  if (!dataDirectory) {
    throw new Error(
      'TEST_DATA_DIR is not set. See docs/testing.md for the files that it must contain.'
    );
  }
  return path.resolve(dataDirectory, relativePath);
}
