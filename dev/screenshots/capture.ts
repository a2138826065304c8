import { type Page, test } from '@playwright/test';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from '../../test/e2e/harness/paths';
import { PHONE } from '../../test/e2e/harness/phone';

const TEXT_SCALE = Number(process.env.TEXT_SCALE ?? 1);
const ENTRANCE_DURATION_MS = 600;
const THEME_CHANGE_DURATION_MS = 200;

/**
 * Writes screenshots/<spec file name>/<name>-light.png and -dark.png. PHONE=small|large and
 * TEXT_SCALE=2 add a suffix. `delayMs` is the time that entrance animations get to finish.
 */
export async function capture(page: Page, name: string, delayMs = ENTRANCE_DURATION_MS) {
  const area = path.basename(test.info().file, '.spec.ts');
  const suffix = [
    PHONE.name === 'regular' ? '' : `-${PHONE.name}`,
    TEXT_SCALE === 1 ? '' : `-text${TEXT_SCALE * 100}`,
  ].join('');

  await page.waitForTimeout(delayMs);
  if (TEXT_SCALE !== 1) await page.evaluate(scaleText, TEXT_SCALE);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(THEME_CHANGE_DURATION_MS);
    const fileName = `${name}-${colorScheme}${suffix}.png`;
    await page.screenshot({ path: path.join(REPOSITORY_DIRECTORY, 'screenshots', area, fileName) });
  }
  await page.emulateMedia({ colorScheme: 'light' });
}

/**
 * Runs in the page, and imitates the system's text size, which a browser lacks. The DOM does not
 * carry `maxFontSizeMultiplier`, so the design system's cap is applied by font size.
 */
function scaleText(scale: number): void {
  const compactScale = Math.min(scale, 1.35);
  const selector = ':is([dir="auto"], [dir="auto"] span, input, textarea):not([data-scaled])';
  const texts = [...document.querySelectorAll<HTMLElement>(selector)].map((element) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontFamily, fontSize: parseFloat(fontSize), lineHeight };
  });

  for (const { element, fontFamily, fontSize, lineHeight } of texts) {
    // Icons and the initials of an avatar do not scale on a phone.
    if (/feather/i.test(fontFamily) || element.parentElement?.ariaHidden === 'true') continue;
    const factor = fontSize >= 25 || fontSize <= 11 ? compactScale : scale;
    element.dataset.scaled = 'true';
    element.style.fontSize = `${fontSize * factor}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
  }
}
