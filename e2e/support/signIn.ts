import type { Page } from '@playwright/test';

import type { DevApi } from '../../dev/DevApi';
import { pressButton } from './controls';

/** Requests a sign-in code in the app, and returns the code from the mail. */
export async function requestMailedCode(
  page: Page,
  devApi: DevApi,
  email: string,
): Promise<string> {
  await page.getByLabel('Work email').fill(email);
  await pressButton(page, 'Send code');
  await page.getByText('Check your email').waitFor();

  const mails = await devApi.listMail(email);
  const code = mails.map(({ subject }) => subject.match(/\b\d{6}\b/)?.[0]).find(Boolean);
  if (!code) throw new Error(`no mail to ${email} has a six-digit code in its subject`);
  return code;
}
