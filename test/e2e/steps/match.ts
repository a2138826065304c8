import { expect, type Page } from '@playwright/test';
import { LIMITS } from '../../../src/services/api/limits.generated';
import type { Backend } from '../harness';
import { getButton } from './buttons';

/** The server commits a pair once its older request has waited this long. */
export const PAIRING_DELAY_SECONDS = 5;

/** Taps the orb, on a phone that has not searched before. */
export async function startFirstSearch(page: Page): Promise<void> {
  await getButton(page, 'Find a match').click();
  await getButton(page, 'Find my match').click();
  await expect(page.getByText('Finding your best fit…')).toBeVisible();
}

export async function matchPhones(backend: Backend, pages: Page[]): Promise<void> {
  await Promise.all(pages.map(startFirstSearch));
  await backend.advanceClock(PAIRING_DELAY_SECONDS);
  for (const page of pages) await expect(getButton(page, 'Start chat')).toBeVisible();
}

export async function startChat(pages: Page[]): Promise<void> {
  for (const page of pages) await getButton(page, 'Start chat').click();
  for (const page of pages) await expect(page.getByText('Ice-breaker 1 of 4')).toBeVisible();
}

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: /^Message / });
}

export async function sendMessage(page: Page, body: string): Promise<void> {
  await getComposer(page).fill(body);
  await getButton(page, 'Send').click();
}

export async function advanceToRevealPrompt(backend: Backend, pages: Page[]): Promise<void> {
  await backend.advanceClock(LIMITS.sessionDurationSeconds);
  for (const page of pages) {
    await expect(page.getByRole('heading', { name: 'Reveal profile?' })).toBeVisible();
  }
}

export async function voteOnReveal(page: Page, reveal: boolean): Promise<void> {
  await getButton(page, reveal ? 'Yes, reveal my profile' : 'No, stay anonymous').click();
}
