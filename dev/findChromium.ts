import which from 'which';

/** Returns the path of the Chromium on PATH, or the one that CHROMIUM_PATH names. */
export function findChromium(): string {
  return which.sync(process.env.CHROMIUM_PATH ?? 'chromium');
}
