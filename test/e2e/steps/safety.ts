import { expect, type Page } from '@playwright/test';
import { getButton } from './match';

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  // While one sheet closes and the next opens, both can hold a button of the same name.
  const button = getButton(page, name);
  await expect(button).toHaveCount(1);
  await button.click();
}
