import { expect, type Page } from '@playwright/test';

export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByLabel('Your e-mail').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByLabel('Sign-in code')).toBeAttached();
}

export async function pickInterest(page: Page, name: string): Promise<void> {
  await page.getByLabel('Search interests').fill(name);
  await expect(page.getByRole('heading', { name: 'Results' })).toBeVisible();
  await page.getByRole('checkbox', { name, exact: true }).click();
}

export async function submitName(page: Page, displayName: string): Promise<void> {
  await page.getByLabel('Your name').fill(displayName);
  await page.getByRole('button', { name: 'Continue' }).click();
}

export async function submitAge(page: Page): Promise<void> {
  await page.getByLabel('Birth year').fill('1995');
  await page.getByRole('checkbox', { name: 'I agree' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
}

export async function completeOnboarding(page: Page, displayName: string, interestNames: string[]) {
  await submitName(page, displayName);
  await submitAge(page);
  for (const name of interestNames) await pickInterest(page, name);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('tab', { name: 'Match' })).toBeVisible();
}
