import {
  createPunch,
  getPunchStatus,
  syncPunches,
  type AccessEvent,
  type PunchInput,
  type PunchResult,
} from '../app/api/generated';
import { FakeApi } from './FakeApi';
import { buildAccessEvent } from './fixtures/attendance';
import { buildPunchOverview } from './fixtures/punch';

/** Serves the punch operations from a list of events, and stores each punch ID once. */
export class FakePunchServer {
  readonly api = new FakeApi();
  readonly events: AccessEvent[] = [];

  constructor() {
    this.restoreResponses();
  }

  /** Undoes the responses that a test has set on `api` for the punch operations. */
  restoreResponses(): void {
    this.api
      .setResponse(createPunch, ({ body }) => this.storePunch(body))
      .setResponse(syncPunches, ({ body }) => ({
        items: body.punches.map((punch) => ({ id: punch.id, ...this.storePunch(punch, punch.at) })),
      }))
      .setResponse(getPunchStatus, () => {
        const lastEvent = this.events.at(-1);
        return buildPunchOverview({ punchedIn: lastEvent?.direction === 'in', lastEvent });
      });
  }

  storePunch({ id, method, direction = 'in' }: PunchInput, queuedAt?: string): PunchResult {
    const storedEvent = this.events.find((event) => event.id === id);
    if (storedEvent) return { punchStatus: 'duplicate', event: storedEvent };

    const at = queuedAt ?? new Date().toISOString();
    const event = buildAccessEvent({
      id,
      method,
      direction,
      at,
      offlineQueued: queuedAt !== undefined,
    });
    this.events.push(event);
    return { punchStatus: 'accepted', event };
  }
}
