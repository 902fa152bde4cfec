import { buildPreview } from '@knotyard/dev/previewBuild';

/** Builds the browser preview once, for every test to serve. */
export default async () => {
  const { directory, remove } = await buildPreview();
  process.env.PREVIEW_BUILD = directory;
  return remove;
};
