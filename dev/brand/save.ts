import { mkdir, writeFile } from 'node:fs/promises';
import type { Sharp } from 'sharp';

const APP = new URL('../../KnotyardApp/', import.meta.url);

export const save = async (
  path: string,
  content: string | Sharp,
): Promise<void> => {
  const file = new URL(path, APP);
  await mkdir(new URL('.', file), { recursive: true });
  await writeFile(file, content);
};
