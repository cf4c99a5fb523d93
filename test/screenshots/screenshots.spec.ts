import type { Page } from '@playwright/test';

import { FORM_STATES } from './formStates';
import { RESULT_STATES } from './resultStates';
import { TAB_STATES } from './tabStates';
import { test } from '../browser/previewTest';
import { CURRENT_TIME } from '../fixtures/time';

const OUTPUT_DIRECTORY = 'artifacts/screenshots';
const ANIMATION_DELAY_MS = 800;

const DEVICES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];
const VARIANTS = DEVICES.flatMap((device) =>
  ['es', 'en'].flatMap((locale) =>
    (['dark', 'light'] as const).map((theme) => ({ ...device, locale, theme })),
  ),
);

async function captureScreen(page: Page, path: string) {
  await page.waitForTimeout(ANIMATION_DELAY_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${path}.png` });
}

function measureScrollOverflow() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

for (const { viewport, insets, locale, theme } of VARIANTS) {
  const variantName = `${viewport.width}-${locale}-${theme}`;

  test.describe(variantName, () => {
    test.use({ viewport, locale });

    for (const [stateName, state] of Object.entries({
      ...TAB_STATES,
      ...FORM_STATES,
      ...RESULT_STATES,
    })) {
      test(stateName, async ({ app, page, context }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await app.setCurrentTime(state.time ?? CURRENT_TIME);
        await app.openApp(state.path, {
          ...state.storedData,
          settings: { ...state.storedData?.settings, theme },
        });
        await state.enterState?.(app);
        await captureScreen(page, `${variantName}/${stateName}`);

        if (!state.capturesFullHeight) return;
        const overflowHeight = await page.evaluate(measureScrollOverflow);
        await page.setViewportSize({ ...viewport, height: viewport.height + overflowHeight });
        await captureScreen(page, `${variantName}/long/${stateName}`);
      });
    }
  });
}
