import { servePreviewBuild } from '@knotyard/dev/previewBuild';

export const servePreview = serverUrl =>
  servePreviewBuild(process.env.PREVIEW_BUILD, serverUrl);
