import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { getMyCard, issueCard } from '../../app/api/generated';
import { encodeCardPayload, generateTotpCode } from '../../app/utils/cardCode';
import type { Member, Workplace } from './Workplace';

interface IssuedCard {
  id: string;
  /** Returns what the card's QR code holds now. */
  getPayload(): string;
}

export async function issueCardTo({ admin }: Workplace, holder: Member): Promise<IssuedCard> {
  await issueCard({ client: admin.client, body: { id: randomUUID(), userId: holder.id } });
  const { id, cardNumber, totpSecret = '' } = (await getMyCard({ client: holder.client })).data;
  return {
    id,
    getPayload: () =>
      encodeCardPayload({ cardNumber, totpCode: generateTotpCode(totpSecret, Date.now()) }),
  };
}

/** Reads the digits that My Card shows, with their spaces. */
export async function readShownCard(page: Page): Promise<{ number: string; code: string }> {
  return {
    number: await page.getByText(/^\d{4} \d{4} \d{4}$/).innerText(),
    code: await page.getByText(/^\d{4} \d{4}$/).innerText(),
  };
}
