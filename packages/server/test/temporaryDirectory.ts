import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Calls `useDirectory` with a directory that holds the given files, then deletes it. */
export async function withTemporaryDirectory<Result>(
  contentByFileName: Record<string, string | Uint8Array>,
  useDirectory: (directory: string) => Promise<Result>
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'shoreline-test-'));
  try {
    for (const [fileName, content] of Object.entries(contentByFileName)) {
      await writeFile(path.join(directory, fileName), content);
    }
    return await useDirectory(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
