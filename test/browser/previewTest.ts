import { test as baseTest, expect } from '@playwright/test';

import { PreviewDriver } from './PreviewDriver';
import { LOCALIZERS } from '../../lib/i18n/localizer';

/** A test with a driver. It fails on any console error, and on any request beyond the app's files. */
export const test = baseTest.extend<{ app: PreviewDriver }>({
  app: async ({ page, context, locale, baseURL }, runTest) => {
    const errorMessages: string[] = [];
    const externalUrls: string[] = [];
    context.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });
    context.on('weberror', (webError) => errorMessages.push(webError.error().message));
    context.on('request', (request) => {
      const isOwnFile =
        new URL(request.url()).origin === baseURL &&
        !['fetch', 'xhr'].includes(request.resourceType());
      if (!isOwnFile) externalUrls.push(request.url());
    });

    await runTest(new PreviewDriver(page, LOCALIZERS[locale?.startsWith('es') ? 'es' : 'en']));

    expect(errorMessages).toEqual([]);
    expect(externalUrls).toEqual([]);
  },
});
