import type { LaunchOptions } from '@playwright/test';
import which from 'which';

export function getChromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    // The headless shell opens a page in half the time of the full browser.
    which.sync('chromium-headless-shell', { nothrow: true }) ??
    which.sync('chromium', { nothrow: true });
  if (!executablePath) {
    throw new Error(
      '"chromium" is not on PATH. Install it, or set CHROMIUM_PATH to Chrome or Chromium.',
    );
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
