import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ApiError } from '@/services/api';

import { Outbox, OutboxStorageError } from './Outbox';
import type { OutboxDraft, OutboxEntry, OutboxKind, OutboxLane, SendContext } from './types';

const NO_RESPONSE: ApiError = {};

function buildError(status: number): ApiError {
  return { problem: { status, code: 'common.invalid', title: '' } };
}

/** An outbox whose payloads are names. The server answers a name with its entry in `errors`, or accepts it. */
async function createTestOutbox({
  memberId = 'marta',
  errors = {},
}: { memberId?: string; errors?: Record<string, ApiError> } = {}) {
  const state = { sent: [] as string[], entries: [] as OutboxEntry[], errors };
  const createKind = (lane: OutboxLane): OutboxKind<string, number> => ({
    name: lane,
    lane,
    // eslint-disable-next-line @typescript-eslint/prefer-promise-reject-errors -- RTK Query rejects with plain objects.
    send: (name) => (state.errors[name] ? Promise.reject(state.errors[name]) : Promise.resolve(state.sent.push(name))),
    rebase: (later, _sent, sentCount) => later.replace('?', String(sentCount)),
  });
  const kinds = { clock: createKind('clock'), records: createKind('records'), photos: createKind('photos') };
  const outbox = new Outbox({
    accountId: 'account',
    memberId,
    kinds: Object.values(kinds),
    context: {} as SendContext,
    onChange: (entries) => (state.entries = entries),
    onRejection: () => undefined,
  });
  await outbox.load();

  async function enqueue(lane: OutboxLane, name: string, draft?: Partial<OutboxDraft<string>>) {
    await outbox.enqueue(kinds[lane], { clientId: name, payload: name, summary: { title: name }, ...draft });
    await jest.advanceTimersByTimeAsync(0);
  }
  async function reconnect() {
    state.errors = {};
    outbox.flush();
    await jest.advanceTimersByTimeAsync(0);
  }
  return { outbox, state, enqueue, reconnect };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('entries queued offline are sent in order', async () => {
  const { state, enqueue, reconnect } = await createTestOutbox({ errors: { in: NO_RESPONSE } });
  await enqueue('clock', 'in');
  await enqueue('clock', 'out');

  await reconnect();

  expect(state.sent).toEqual(['in', 'out']);
});

test("a pending entry carries the server's answer to its latest attempt", async () => {
  const { state, enqueue } = await createTestOutbox({ errors: { photo: buildError(503) } });
  await enqueue('photos', 'photo');
  expect(state.entries[0]?.retryProblem?.status).toBe(503);

  state.errors = { photo: NO_RESPONSE };
  await jest.advanceTimersByTimeAsync(1000);

  expect(state.entries[0]?.retryProblem).toBeUndefined();
});

test.each([NO_RESPONSE, buildError(401), buildError(429), buildError(503)])(
  '%j is retried for as long as it lasts',
  async (error) => {
    const { state, enqueue } = await createTestOutbox({ errors: { in: error } });
    await enqueue('clock', 'in');
    await jest.advanceTimersByTimeAsync(3_600_000);

    state.errors = {};
    await jest.advanceTimersByTimeAsync(60_000);

    expect(state.sent).toEqual(['in']);
  },
);

test('a rejected entry keeps the reason', async () => {
  const { state, enqueue } = await createTestOutbox({ errors: { loss: buildError(422) } });

  await enqueue('records', 'loss');

  expect(state.entries).toMatchObject([{ clientId: 'loss', failure: { status: 422 } }]);
});

test('a rejected entry blocks only the entries that require its key', async () => {
  const { state, enqueue } = await createTestOutbox({ errors: { loss: buildError(422) } });

  await enqueue('records', 'loss', { provides: ['batch:1'] });
  await enqueue('records', 'same batch', { requires: ['batch:1'] });
  await enqueue('records', 'other batch', { requires: ['batch:2'] });

  expect(state.sent).toEqual(['other batch']);
});

test('discarding a rejected entry releases the entries that waited for it', async () => {
  const { outbox, state, enqueue } = await createTestOutbox({ errors: { loss: buildError(422) } });
  await enqueue('records', 'loss', { provides: ['batch:1'] });
  await enqueue('records', 'count', { requires: ['batch:1'] });

  await outbox.discard(state.entries[0]!);

  expect(state.sent).toEqual(['count']);
});

test('an edited entry keeps its position', async () => {
  const { state, enqueue } = await createTestOutbox({ errors: { loss: buildError(422) } });
  await enqueue('records', 'loss', { provides: ['batch:1'] });
  await enqueue('records', 'count', { requires: ['batch:1'] });

  await enqueue('records', 'edited loss', { clientId: 'loss', provides: ['batch:1'] });

  expect(state.sent).toEqual(['edited loss', 'count']);
});

test('a photo that cannot be uploaded does not delay a clock event', async () => {
  const { state, enqueue } = await createTestOutbox({ errors: { photo: buildError(507) } });

  await enqueue('photos', 'photo');
  await enqueue('clock', 'in');

  expect(state.sent).toEqual(['in']);
});

test('a later entry is rebased on the result of the one before it', async () => {
  const { state, enqueue, reconnect } = await createTestOutbox({ errors: { first: NO_RESPONSE } });
  await enqueue('records', 'first');
  await enqueue('records', 'second after ?');

  await reconnect();

  expect(state.sent).toEqual(['first', 'second after 1']);
});

async function queueAndStop() {
  const { outbox, enqueue } = await createTestOutbox({ errors: { in: buildError(401) } });
  await enqueue('clock', 'in');
  outbox.stop();
}

test('entries survive a revoked session and a restart', async () => {
  await queueAndStop();
  const { state, reconnect } = await createTestOutbox();

  await reconnect();

  expect(state.sent).toEqual(['in']);
});

test("another member's outbox does not send them", async () => {
  await queueAndStop();
  const { state, reconnect } = await createTestOutbox({ memberId: 'ion' });

  await reconnect();

  expect(state.sent).toEqual([]);
});

test('a damaged entry does not hide the others', async () => {
  await queueAndStop();
  await AsyncStorage.setItem('outbox:marta:damaged', '{"formatVersion":1,');

  const { state } = await createTestOutbox();

  expect(state.entries.map((entry) => entry.clientId)).toEqual(['in']);
});

test('an entry that cannot be stored is refused', async () => {
  const { enqueue } = await createTestOutbox();
  jest.mocked(AsyncStorage).setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(enqueue('clock', 'in')).rejects.toThrow(OutboxStorageError);
});
