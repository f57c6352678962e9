import type { Page } from '@playwright/test';

/** Opens `url` in the preview and waits for the first screen. */
export async function openApp(page: Page, url: string) {
  // Metro's sockets would reload the page when a source file changes.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  await page.goto(url);
  await page.getByRole('heading').filter({ hasText: /\S/ }).first().waitFor({ timeout: 120_000 });
}

/** Screens behind the current one stay in the page, so these locators take the visible match. */
export function findControl(page: Page, name: string | RegExp, role = 'button') {
  return page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
}

export function findText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

export function findField(page: Page, label: string | RegExp) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
}

export async function press(page: Page, name: string | RegExp, role = 'button') {
  await findControl(page, name, role).click();
}
