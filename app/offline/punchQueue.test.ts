import { createPunchQueue } from '../../test/createPunchQueue';
import { createNetworkError, ProblemResponse } from '../../test/FakeApi';
import { FakePunchServer } from '../../test/FakePunchServer';
import { buildQueuedPunch, getTimeAgo } from '../../test/fixtures/punch';
import { preparePhone, TEST_API_URL } from '../../test/preparePhone';
import { configureApiClient } from '../api/client';
import { createPunch, syncPunches, type QueuedPunchInput } from '../api/generated';

const OFFLINE = { isOnline: false };
const ONLINE = { isOnline: true };

function buildCurrentPunch(input: Partial<QueuedPunchInput> = {}) {
  return buildQueuedPunch({ at: getTimeAgo(0), ...input });
}

async function setUpQueue() {
  const server = new FakePunchServer();
  const { api, services } = await preparePhone({ api: server.api });
  configureApiClient({
    apiUrl: TEST_API_URL,
    getToken: () => undefined,
    uses24HourClock: () => false,
    onUnauthorized: jest.fn(),
  });

  async function readStoredPunches() {
    const restartedQueue = createPunchQueue(services);
    await restartedQueue.loadPunches();
    return restartedQueue.store.getState().punches;
  }
  return { server, api, services, queue: createPunchQueue(services), readStoredPunches };
}

describe('an online punch', () => {
  it('leaves the queue when it is accepted', async () => {
    const { queue, readStoredPunches } = await setUpQueue();

    const outcome = await queue.submitPunch(buildCurrentPunch(), ONLINE);

    expect(outcome.status).toBe('accepted');
    expect(await readStoredPunches()).toEqual([]);
  });

  it('leaves the queue when it is refused', async () => {
    const { api, queue, readStoredPunches } = await setUpQueue();
    api.setProblem(createPunch, { userMessage: 'Outside site area' });

    const outcome = await queue.submitPunch(buildCurrentPunch(), ONLINE);

    expect(outcome).toMatchObject({ refusal: { userMessage: 'Outside site area' } });
    expect(await readStoredPunches()).toEqual([]);
  });

  it.each([401, 404, 429, 500, 503])('stays queued after status %i', async (status) => {
    const { api, queue, readStoredPunches } = await setUpQueue();
    api.setProblem(createPunch, { status });

    const outcome = await queue.submitPunch(buildCurrentPunch(), ONLINE);

    expect(outcome.status).toBe('queued');
    expect(await readStoredPunches()).toMatchObject([{ input: { id: 'punch-1' } }]);
  });

  it('is recorded once when the reply is lost after the commit', async () => {
    const { server, api, queue, readStoredPunches } = await setUpQueue();
    api.setResponse(createPunch, ({ body }) => {
      server.storePunch(body);
      throw createNetworkError();
    });

    await queue.submitPunch(buildCurrentPunch(), ONLINE);
    await queue.syncQueue();

    expect(api.getRequests(syncPunches)).toHaveLength(1);
    expect(server.events).toHaveLength(1);
    expect(await readStoredPunches()).toEqual([]);
  });

  it('is sent after the older waiting punches', async () => {
    const { server, queue } = await setUpQueue();
    await queue.submitPunch(buildQueuedPunch({ id: 'older' }), OFFLINE);

    await queue.submitPunch(buildCurrentPunch({ id: 'newer' }), ONLINE);

    expect(server.events.map(({ id }) => id)).toEqual(['older', 'newer']);
  });

  it('waits when the older punches cannot be sent', async () => {
    const { server, api, queue } = await setUpQueue();
    await queue.submitPunch(buildQueuedPunch({ id: 'older' }), OFFLINE);
    api.setProblem(syncPunches, { status: 503 });

    const outcome = await queue.submitPunch(buildCurrentPunch({ id: 'newer' }), ONLINE);

    expect(outcome.status).toBe('queued');
    expect(server.events).toEqual([]);
  });

  it('keeps its own time when the app was suspended before sending it', async () => {
    const { server, queue } = await setUpQueue();
    const at = getTimeAgo(45);

    await queue.submitPunch(buildQueuedPunch({ at }), ONLINE);
    await queue.syncQueue();

    expect(server.events).toMatchObject([{ at }]);
  });

  it('is delivered although the storage is full', async () => {
    const { services, queue } = await setUpQueue();
    services.keyValueStorage.writeError = new Error('disk full');

    const outcome = await queue.submitPunch(buildCurrentPunch(), ONLINE);

    expect(outcome.status).toBe('accepted');
  });
});

describe('sync', () => {
  it('sends a queue of 450 punches in batches of at most 200', async () => {
    const { server, api, queue } = await setUpQueue();
    for (let index = 0; index < 450; index++) {
      await queue.submitPunch(buildQueuedPunch({ id: `punch-${index}` }), OFFLINE);
    }

    await queue.syncQueue();

    const batchSizes = api.getRequests(syncPunches).map(({ body }) => body.punches.length);
    expect(batchSizes).toEqual([200, 200, 50]);
    expect(server.events).toHaveLength(450);
  });

  it('sends the oldest punch first, whatever the order of the storage', async () => {
    const { server, services, queue } = await setUpQueue();
    await queue.submitPunch(buildQueuedPunch({ id: 'out', at: '2027-01-21T17:00:00Z' }), OFFLINE);
    await queue.submitPunch(buildQueuedPunch({ id: 'in', at: '2027-01-21T08:00:00Z' }), OFFLINE);

    await createPunchQueue(services).syncQueue();

    expect(server.events.map(({ id }) => id)).toEqual(['in', 'out']);
  });

  it('sends one request when two triggers fire together', async () => {
    const { api, queue } = await setUpQueue();
    await queue.submitPunch(buildQueuedPunch(), OFFLINE);

    await Promise.all([queue.syncQueue(), queue.syncQueue()]);

    expect(api.getRequests(syncPunches)).toHaveLength(1);
  });

  it('keeps a rejected punch with its reason, and does not send it again', async () => {
    const { api, queue, readStoredPunches } = await setUpQueue();
    const { problem } = new ProblemResponse({ userMessage: 'Unknown gate' });
    api.setResponse(syncPunches, { items: [{ id: 'punch-1', punchStatus: 'rejected', problem }] });
    await queue.submitPunch(buildQueuedPunch(), OFFLINE);

    await queue.syncQueue();
    await queue.syncQueue();

    expect(await readStoredPunches()).toMatchObject([{ rejectionMessage: 'Unknown gate' }]);
    expect(api.getRequests(syncPunches)).toHaveLength(1);
  });

  it('keeps a punch for which the response has no verdict', async () => {
    const { api, queue, readStoredPunches } = await setUpQueue();
    api.setResponse(syncPunches, { items: [] });
    await queue.submitPunch(buildQueuedPunch(), OFFLINE);

    await expect(queue.syncQueue()).rejects.toThrow('no item for punch punch-1');

    expect(await readStoredPunches()).toEqual([buildQueuedPunch()]);
  });

  it('delivers the other punches when one fails the validation of the whole batch', async () => {
    const { server, api, queue, readStoredPunches } = await setUpQueue();
    api.setResponse(syncPunches, ({ body: { punches } }) => {
      if (punches.some(({ id }) => id === 'malformed')) throw new ProblemResponse({ status: 400 });
      return { items: punches.map((punch) => ({ id: punch.id, ...server.storePunch(punch) })) };
    });
    await queue.submitPunch(buildQueuedPunch({ id: 'malformed' }), OFFLINE);
    await queue.submitPunch(buildQueuedPunch({ id: 'valid' }), OFFLINE);

    await queue.syncQueue();

    expect(server.events.map(({ id }) => id)).toEqual(['valid']);
    expect(await readStoredPunches()).toMatchObject([
      { input: { id: 'malformed' }, rejectionMessage: 'Refused' },
    ]);
  });
});
