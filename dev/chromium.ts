import which from 'which';

const USUAL_PLACES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export const findChromium = (): string => {
  const path =
    process.env.CHROMIUM_PATH ??
    USUAL_PLACES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) {
    throw new Error(
      'Chromium isn’t on PATH: install it, or set CHROMIUM_PATH.',
    );
  }
  return path;
};
