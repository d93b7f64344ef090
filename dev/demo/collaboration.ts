import type { GetThreadApiArg, ReviewItem } from '@/services/api';
import { addDays } from '@/utils/dates';

import type { Person } from '../accounts';
import { drawPlants, foliage, uploadPhoto } from './collaborationPhotos';
import { FEATURED_BATCH_CODE, RESTRICTED_LOCATION_CODE } from './crop';
import type { Demo } from './people';

type Message = [author: Person, dayOffset: number, time: string, text: string, photoKeys?: string[]];

interface ListPlan {
  name: string;
  creator: Person;
  locationCodePrefix: string;
  createdDayOffset: number;
  dueDayOffset: number;
  workers: Person[];
  /** The share of the items that is marked. */
  progress: number;
}

/** The author of the first message brings in the colleagues. */
async function loadThread({ getInstant }: Demo, context: GetThreadApiArg, colleagues: Person[], messages: Message[]) {
  for (const [index, [author, dayOffset, time, text, photoKeys]] of messages.entries()) {
    const client = author.at(getInstant(dayOffset, time));
    await client.call('postThreadMessage', {
      ...context,
      threadMessageInput: { clientId: crypto.randomUUID(), text, photoKeys },
    });
    if (index > 0) continue;
    const memberIds = colleagues.map(({ memberId }) => memberId);
    await client.call('addThreadParticipants', { ...context, threadParticipantsInput: { memberIds } });
  }
}

async function loadDiscussions(demo: Demo) {
  const { admin, people, getInstant } = demo;
  const { sanne, marta, ion, oksana, joost, tom } = people;
  const findBatch = async (code: string) => (await admin.call('searchBatches', { code, status: 'all' })).items[0]!;
  const [featuredBatch, otherBatch] = await Promise.all([findBatch(FEATURED_BATCH_CODE), findBatch('B-2407')]);
  const location = (await admin.call('listLocations', undefined)).find(
    ({ code }) => code === RESTRICTED_LOCATION_CODE,
  )!;

  await loadThread(
    demo,
    { contextType: 'batch', contextId: otherBatch.id },
    [sanne, marta, admin],
    [
      [tom, -3, '11:02', 'A garden centre asks for a picture of these. Could someone take one?'],
      [marta, -3, '13:40', '', [await uploadPhoto(marta, drawPlants(foliage.spotted, 3))]],
      [tom, -3, '13:52', 'Thanks! They take 300.'],
    ],
  );
  await loadThread(
    demo,
    { contextType: 'location', contextId: location.id },
    [marta, ion, oksana, admin],
    [
      [sanne, -2, '07:20', 'The side vent is stuck half open. Please keep the door shut until it is fixed.'],
      [ion, -2, '10:05', 'The motor turns, but the cable has snapped. I ordered a new one.'],
    ],
  );
  await loadThread(
    demo,
    { contextType: 'batch', contextId: featuredBatch.id },
    [sanne, joost, tom, admin],
    [
      [
        marta,
        -1,
        '09:18',
        'The corner under the gutter is wilting. I took out 20.',
        [await uploadPhoto(marta, drawPlants(foliage.wilted, 2))],
      ],
      [sanne, -1, '09:41', 'Looks like root rot. Move the rest off the wet mat and skip today’s watering.'],
      [tom, -1, '10:15', 'Will the rest still be ready on time?'],
      [sanne, -1, '10:22', 'Yes, the other rows look fine.'],
    ],
  );

  const photoKeys = [await uploadPhoto(sanne, drawPlants(foliage.lavender))];
  await sanne.at(getInstant(-1, '14:05')).call('recordBatchEvent', {
    batchId: featuredBatch.id,
    batchEventInput: { clientId: crypto.randomUUID(), kind: 'note', note: 'First buds are showing colour.', photoKeys },
  });
}

async function loadReviewList({ admin, today, getInstant }: Demo, plan: ListPlan) {
  const { name, creator, workers, createdDayOffset } = plan;
  const locations = await admin.call('listLocations', undefined);
  const { id: reviewListId } = await creator.at(getInstant(createdDayOffset, '07:30')).call('createReviewList', {
    createReviewListInput: {
      clientId: crypto.randomUUID(),
      name,
      dueOn: addDays(today, plan.dueDayOffset),
      locationIds: locations.filter(({ code }) => code.startsWith(plan.locationCodePrefix)).map(({ id }) => id),
      memberIds: workers.map(({ memberId }) => memberId),
    },
  });
  const { items } = await admin.call('getReviewList', { reviewListId });
  for (const [index, { batchId }] of items.slice(0, Math.ceil(items.length * plan.progress)).entries()) {
    const at = new Date(Date.parse(getInstant(createdDayOffset, '13:10')) + index * 4 * 60_000).toISOString();
    const status: ReviewItem['status'] = index % 7 === 1 ? 'skipped' : 'done';
    await workers[index % workers.length]!.at(at).call('markReviewItem', {
      reviewListId,
      reviewMarkInput: { clientId: crypto.randomUUID(), batchId, status, at, sentAt: at },
    });
  }
}

/** Leaves only the last few days' notifications unread. */
async function readOldNotifications({ admin, people, getInstant }: Demo) {
  const readUntil = Date.parse(getInstant(-3, '23:59'));
  for (const person of [admin, ...Object.values(people)]) {
    const { items } = await person.call('listNotifications', { limit: 200 });
    const id = items.find(({ createdAt }) => Date.parse(createdAt) < readUntil)?.id;
    if (id) await person.call('markNotificationsRead', { readNotificationsInput: { id, includesEarlier: true } });
  }
}

export async function loadCollaboration(demo: Demo): Promise<void> {
  const { sanne, joost, marta, ion, oksana, luis, carmen, lotte } = demo.people;
  const plans: ListPlan[] = [
    {
      name: 'Frost damage, beds',
      creator: sanne,
      locationCodePrefix: 'BED1',
      createdDayOffset: -12,
      dueDayOffset: -10,
      workers: [luis, ion],
      progress: 1,
    },
    {
      name: 'Aphid check, Tunnel 2',
      creator: sanne,
      locationCodePrefix: 'T2',
      createdDayOffset: -6,
      dueDayOffset: -2,
      workers: [oksana, luis],
      progress: 0.7,
    },
    {
      name: 'Rooting check, Glasshouse 1',
      creator: joost,
      locationCodePrefix: 'GH1',
      createdDayOffset: -2,
      dueDayOffset: 6,
      workers: [carmen, lotte],
      progress: 0.4,
    },
    {
      name: 'Stock count, Tunnel 4',
      creator: sanne,
      locationCodePrefix: 'T4',
      createdDayOffset: -1,
      dueDayOffset: 2,
      workers: [marta, ion],
      progress: 0.08,
    },
  ];
  for (const plan of plans) await loadReviewList(demo, plan);
  await loadDiscussions(demo);
  await readOldNotifications(demo);
}
