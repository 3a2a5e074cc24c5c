import type { Session } from '@fleet/core/contract/sessions';
import { type BrowserContextOptions, chromium, type Page } from '@playwright/test';
import { browserPath } from './browser';

interface Visit extends BrowserContextOptions {
  url: string;
  session: Session;
  appearance?: 'dark' | 'light';
}

/** Lends a signed-in page at a phone's size, in a browser with nothing cached. */
export async function onPhonePage<Result>(
  { url, session, appearance = 'dark', ...options }: Visit,
  use: (page: Page) => Promise<Result>,
): Promise<Result> {
  const localStorage = [
    { name: 'fleet.session', value: JSON.stringify(session) },
    { name: 'fleet.appearance', value: appearance },
  ];
  const browser = await chromium.launch({ executablePath: browserPath() });
  try {
    const storageState = { cookies: [], origins: [{ origin: url, localStorage }] };
    return await use(
      await browser.newPage({
        baseURL: url,
        viewport: { width: 390, height: 844 },
        storageState,
        ...options,
      }),
    );
  } finally {
    await browser.close();
  }
}
