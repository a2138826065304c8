import { expect, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  // While one sheet closes and the next opens, both can hold a button of the same name.
  const button = getButton(page, name);
  await expect(button).toHaveCount(1);
  await button.click();
}
