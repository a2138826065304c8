import type { Page } from '@playwright/test';

/** A Settings row, whose accessible name is its title and then its subtitle. */
export function getSettingsRow(
  page: Page,
  title: string,
  role: 'button' | 'switch' | 'radio' = 'button',
) {
  return page.getByRole(role, { name: new RegExp(`^${title}(,|$)`) });
}
