import { createStore } from 'zustand';

import { getProblem, type Problem } from '../api/errors';
import {
  createPunch,
  syncPunches,
  type AccessEvent,
  type PunchSyncItem,
  type QueuedPunchInput,
} from '../api/generated';
import { createMutex } from '../utils/mutex';
import type { EncryptedStorage } from './encryptedStorage';

/** The server's limit for one `POST /punch/sync`. */
const MAX_BATCH_SIZE = 200;

// The format version is part of the entry name. A release that changes `QueuedPunch` writes under
// a new version and migrates the old entries; an older release leaves the newer ones untouched.
const ENTRY_PREFIX = 'punch.v1.';

// An online punch takes the server's time. One that is delayed longer than this, for example by
// the system suspending the app, goes through sync instead, which keeps its own time.
const MAX_ONLINE_DELAY_MS = 30_000;

// Any other failure (no response, 401, 429, 5xx) says nothing about the punch, so it is retried.
const REFUSAL_STATUSES = [400, 403, 409, 413, 422];

export interface QueuedPunch {
  input: QueuedPunchInput;
  /** Set when the phone can identify the gate or site, which it cannot from a tag ID. */
  gateName?: string;
  siteId?: string;
  siteName?: string;
  /** The server's `userMessage`, once it has rejected the punch. */
  rejectionMessage?: string;
}

export type Refusal = Pick<Problem, 'errorCode' | 'userMessage'>;

export type PunchOutcome =
  | { status: 'accepted' | 'duplicate'; event: AccessEvent }
  | { status: 'queued'; punch: QueuedPunch }
  | { status: 'rejected'; refusal: Refusal };

interface PunchQueueState {
  /** Waiting and rejected punches, oldest first. */
  punches: QueuedPunch[];
}

interface PunchQueueOptions {
  storage: EncryptedStorage;
  /** Returns the token of the queue's owner, and throws when that user is not signed in. */
  getOwnerToken: () => string;
  /** Called with the events that the server stored, before their punches leave the queue. */
  onEventsStored: (events: AccessEvent[]) => void;
}

export function isWaiting(punch: QueuedPunch): boolean {
  return punch.rejectionMessage === undefined;
}

/** One user's punches. Each is stored before it is sent, and leaves only on the server's verdict. */
export class PunchQueue {
  readonly store = createStore<PunchQueueState>(() => ({ punches: [] }));
  private readonly runExclusive = createMutex();
  private isLoaded = false;

  constructor(private readonly options: PunchQueueOptions) {}

  /** Reads the stored punches once. After a storage error, the next sync reads again. */
  async loadPunches(): Promise<void> {
    if (this.isLoaded) return;
    this.publishPunches(await this.options.storage.readValues<QueuedPunch>(ENTRY_PREFIX));
    this.isLoaded = true;
  }

  /**
   * Stores a punch that still lacks its fix, until `submitPunch` replaces it. It is sent only after
   * a restart. A storage error is left for `submitPunch` to handle.
   */
  writeDraft(punch: QueuedPunch): Promise<void> {
    return this.loadPunches()
      .then(() => this.writePunch(punch))
      .catch(() => undefined);
  }

  /** Never rejects: a draft that remains gets the server's verdict after a restart. */
  removeDraft(punchId: string): Promise<void> {
    return this.removePunch(punchId).catch(() => undefined);
  }

  /** Rejects only when `punch` could be neither stored nor delivered. */
  async submitPunch(
    punch: QueuedPunch,
    { isOnline }: { isOnline: boolean },
  ): Promise<PunchOutcome> {
    try {
      await this.loadPunches();
      await this.writePunch(punch);
    } catch {
      // Full or unreadable storage must not prevent an online punch.
      return this.sendPunch(punch).finally(() => this.removeDraft(punch.input.id));
    }

    const outcome = isOnline ? await this.tryDelivery(punch) : undefined;
    if (outcome) return outcome;

    this.publishPunches([punch]);
    return { status: 'queued', punch };
  }

  /** Sends every waiting punch. Rejects when some are still waiting. */
  syncQueue(): Promise<void> {
    return this.runExclusive(() => this.sendWaitingPunches());
  }

  async removePunch(punchId: string): Promise<void> {
    await this.options.storage.removeValue(ENTRY_PREFIX + punchId);
    this.store.setState(({ punches }) => ({
      punches: punches.filter(({ input }) => input.id !== punchId),
    }));
  }

  /** Sends the older punches and then `punch`. Resolves undefined when it got no verdict. */
  private tryDelivery(punch: QueuedPunch): Promise<PunchOutcome | undefined> {
    return this.runExclusive(async () => {
      await this.sendWaitingPunches();
      if (Date.now() - Date.parse(punch.input.at) > MAX_ONLINE_DELAY_MS) return undefined;

      const outcome = await this.sendPunch(punch);
      await this.removePunch(punch.input.id);
      return outcome;
    }).catch(() => undefined);
  }

  private async sendPunch({ input }: QueuedPunch): Promise<PunchOutcome> {
    const { at, ...body } = input;
    try {
      const { data } = await createPunch({ body, auth: this.options.getOwnerToken() });
      this.options.onEventsStored([data.event]);
      return {
        status: data.punchStatus === 'accepted' ? 'accepted' : 'duplicate',
        event: data.event,
      };
    } catch (error) {
      return { status: 'rejected', refusal: getRefusalOrThrow(error) };
    }
  }

  private async sendWaitingPunches(): Promise<void> {
    await this.loadPunches();
    const punches = this.store.getState().punches.filter(isWaiting);
    for (let offset = 0; offset < punches.length; offset += MAX_BATCH_SIZE) {
      await this.sendBatch(punches.slice(offset, offset + MAX_BATCH_SIZE));
    }
  }

  private async sendBatch(batch: QueuedPunch[]): Promise<void> {
    const body = { sentAt: new Date().toISOString(), punches: batch.map(({ input }) => input) };
    try {
      const { data } = await syncPunches({ body, auth: this.options.getOwnerToken() });
      await this.applyVerdicts(batch, data.items);
    } catch (error) {
      // One malformed punch fails the whole request. Sent alone, it cannot block the others.
      const { userMessage } = getRefusalOrThrow(error);
      for (const punch of batch) {
        await (batch.length > 1 ? this.sendBatch([punch]) : this.markRejected(punch, userMessage));
      }
    }
  }

  private async applyVerdicts(batch: QueuedPunch[], verdicts: PunchSyncItem[]): Promise<void> {
    this.options.onEventsStored(verdicts.flatMap(({ event }) => event ?? []));
    for (const punch of batch) {
      const verdict = verdicts.find(({ id }) => id === punch.input.id);
      if (!verdict) throw new Error(`The sync response has no item for punch ${punch.input.id}`);

      if (verdict.problem) await this.markRejected(punch, verdict.problem.userMessage);
      else await this.removePunch(punch.input.id);
    }
  }

  private async markRejected(punch: QueuedPunch, rejectionMessage: string): Promise<void> {
    const rejectedPunch = { ...punch, rejectionMessage };
    await this.writePunch(rejectedPunch);
    this.publishPunches([rejectedPunch]);
  }

  private writePunch(punch: QueuedPunch): Promise<void> {
    return this.options.storage.writeValue(ENTRY_PREFIX + punch.input.id, punch);
  }

  /** Adds `newPunches` to the store, replacing those with the same ID. */
  private publishPunches(newPunches: QueuedPunch[]): void {
    const allPunches = [...this.store.getState().punches, ...newPunches];
    const punchesById = new Map(allPunches.map((punch) => [punch.input.id, punch]));
    const punches = [...punchesById.values()].sort(
      (left, right) => Date.parse(left.input.at) - Date.parse(right.input.at),
    );
    this.store.setState({ punches });
  }
}

function getRefusalOrThrow(error: unknown): Refusal {
  const problem = getProblem(error);
  if (problem && REFUSAL_STATUSES.includes(problem.status)) return problem;
  throw error;
}
