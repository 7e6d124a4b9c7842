import { subHours } from 'date-fns';
import { randomUUID } from 'node:crypto';

import { syncPunches, type Direction } from '../../app/api/generated';
import type { Workplace } from './Workplace';

/** Stores a past punch of the workplace's employee, as the offline queue would. */
export async function syncPastPunch(
  { employee, site, gate }: Workplace,
  direction: Direction,
  hoursAgo: number,
): Promise<void> {
  const now = new Date();
  await syncPunches({
    client: employee.client,
    body: {
      sentAt: now.toISOString(),
      punches: [
        {
          id: randomUUID(),
          method: 'qr',
          qrPayload: gate.qrPayload,
          direction,
          at: subHours(now, hoursAgo).toISOString(),
          location: { lat: site.lat + 0.0005, lng: site.lng, accuracyM: 8 },
        },
      ],
    },
  });
}
