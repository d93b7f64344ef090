import type { ActivityType, Assignment, BatchSummary, Crew, Location, Product } from '@/services/api';
import { addDays, countDaysBetween, getStartOfWeek, moment } from '@/utils/dates';

import type { ApiClient } from '../apiClient';
import { demoAbsences } from './clock';
import { FEATURED_BATCH_CODE, RESTRICTED_LOCATION_CODE } from './crop';
import type { AreaName, Demo } from './people';
import {
  demoCrews,
  pottingJob,
  trimmingJob,
  usualJobs,
  wateringJob,
  type DemoJob,
  type Username,
} from './planningDays';
import { createRandom } from './random';

const FULL_WEEK_COUNT = 6;
const MINUTE_MS = 60_000;
const supervisorNames = { Tunnels: 'sanne', Propagation: 'joost', Dispatch: 'femke' } as const;
const safetyTitles: Record<string, string> = {
  Potting: 'Working at the potting machine',
  Trimming: 'Safe use of hedge trimmers',
  Spraying: 'Crop protection and restricted entry',
  Loading: 'Lifting trays and trolleys',
};

interface PlanningDemo extends Demo {
  activityTypes: ActivityType[];
  crews: Crew[];
  batches: BatchSummary[];
  products: Product[];
  locations: Location[];
  /** Today's distance from this week's Monday. */
  todayIndex: number;
}

async function requireSafetyItems({ admin }: Demo): Promise<ActivityType[]> {
  const items = await admin.call('listKnowledgeItems', undefined);
  const activityTypes = await admin.call('listActivityTypes', undefined);
  for (const { id, name, unit, iconName } of activityTypes) {
    const safetyItemIds = items.filter(({ title }) => title.en === safetyTitles[name.en!]).map((item) => item.id);
    const updateActivityTypeInput = { name, unit, iconName, safetyItemIds, isArchived: false };
    await admin.call('updateActivityType', { activityTypeId: id, updateActivityTypeInput });
  }
  return activityTypes;
}

function createCrews({ admin, people }: Demo): Promise<Crew[]> {
  return Promise.all(
    Object.entries(demoCrews).map(([name, usernames]) => {
      const memberIds = usernames.map((username) => people[username].memberId);
      return admin.call('createCrew', { createCrewInput: { clientId: crypto.randomUUID(), name, memberIds } });
    }),
  );
}

function findBatch(demo: PlanningDemo, areaName: AreaName, job: DemoJob, dayOffset: number): BatchSummary | undefined {
  const { batches, products, locations, areaIds } = demo;
  if (job === pottingJob) return batches.find(({ code }) => code === FEATURED_BATCH_CODE);
  if (job.locationCode || !job.targetQty) return undefined;
  const openLocations = locations.filter(({ code }) => code !== RESTRICTED_LOCATION_CODE);
  const candidates = batches.filter(({ productId, locationId }) => {
    const areaId = openLocations.find(({ id }) => id === locationId)?.areaId;
    const productName = products.find(({ id }) => id === productId)?.name;
    return job.productName ? areaId && productName === job.productName : areaId === areaIds[areaName];
  });
  return candidates[(7 * Math.abs(dayOffset) + job.durationMin + job.typeName.length) % candidates.length];
}

/** A crew is planned without its absent members. A person named on their own stays, and gives the leave warning. */
function listUsernames({ todayIndex }: PlanningDemo, { people }: DemoJob, dayOffset: number): Username[] {
  const day = todayIndex + dayOffset;
  const isAbsent = (username: Username) =>
    demoAbsences.some((absence) => absence.username === username && day >= absence.firstDay && day <= absence.lastDay);
  return typeof people === 'string' ? demoCrews[people].filter((username) => !isAbsent(username)) : people;
}

async function createPlan(demo: PlanningDemo, areaName: AreaName, dayOffset: number, jobs: DemoJob[]) {
  const supervisor = demo.people[supervisorNames[areaName]].at(demo.getInstant(Math.min(dayOffset, 0) - 1, '15:40'));
  const planKey = { areaId: demo.areaIds[areaName], date: addDays(demo.today, dayOffset) };
  const createAssignment = (job: DemoJob) =>
    supervisor.call('createAssignment', {
      ...planKey,
      createAssignmentInput: {
        clientId: crypto.randomUUID(),
        activityTypeId: demo.activityTypes.find(({ name }) => name.en === job.typeName)!.id,
        memberIds: listUsernames(demo, job, dayOffset).map((username) => demo.people[username].memberId),
        crewId: demo.crews.find(({ name }) => name === job.people)?.id,
        batchId: findBatch(demo, areaName, job, dayOffset)?.id,
        locationId: demo.locations.find(({ code }) => code === job.locationCode)?.id,
        ...{ start: job.start, durationMin: job.durationMin, targetQty: job.targetQty, note: job.note },
      },
    });
  return {
    assignments: await Promise.all(jobs.map(createAssignment)),
    publishPlan: () => supervisor.call('publishPlan', { ...planKey, planRevisionInput: { baseRevision: jobs.length } }),
  };
}

function logWork(client: ApiClient, assignment: Assignment, memberIds: string[], startMs: number, qty?: number) {
  const { id: assignmentId, activityTypeId, batchId, locationId, durationMin } = assignment;
  const start = new Date(startMs).toISOString();
  const end = new Date(startMs + durationMin * MINUTE_MS).toISOString();
  const work = { assignmentId, activityTypeId, batchId, locationId, memberIds, start, end, qty };
  return client.at(end).call('createActivityEntry', {
    createActivityEntryInput: { ...work, clientId: crypto.randomUUID() },
  });
}

/** Marta and Luis log their own work; the supervisor logs everyone else's as a crew. */
async function loadHistory(demo: PlanningDemo, areaName: AreaName) {
  const { people, today, todayIndex, getInstant } = demo;
  const { drawInteger } = createRandom(areaName.length * 7919);
  for (let dayOffset = -7 * FULL_WEEK_COUNT - todayIndex; dayOffset < 0; dayOffset++) {
    if (moment.utc(addDays(today, dayOffset)).isoWeekday() > 5) continue;
    const { assignments, publishPlan } = await createPlan(demo, areaName, dayOffset, usualJobs[areaName]);
    await publishPlan();
    const requests = assignments.flatMap((assignment) => {
      const { memberIds, targetQty } = assignment;
      const soloWorker = [people.marta, people.luis].find(({ memberId }) => memberIds.includes(memberId));
      const crewIds = memberIds.filter((memberId) => memberId !== soloWorker?.memberId);
      const logShare = (client: ApiClient, ids: string[]) => {
        const qty = targetQty && Math.round((targetQty * ids.length * drawInteger(82, 112)) / memberIds.length / 100);
        return logWork(client, assignment, ids, Date.parse(getInstant(dayOffset, assignment.start)), qty);
      };
      return [
        ...(soloWorker ? [logShare(soloWorker, [soloWorker.memberId])] : []),
        ...(crewIds.length > 0 ? [logShare(people[supervisorNames[areaName]], crewIds)] : []),
      ];
    });
    await Promise.all(requests);
  }
}

async function markNotificationsRead(person: ApiClient) {
  const [latest] = (await person.call('listNotifications', { limit: 1 })).items;
  if (!latest) return;
  await person.call('markNotificationsRead', { readNotificationsInput: { id: latest.id, includesEarlier: true } });
}

async function loadTunnelsToday(demo: PlanningDemo) {
  const { sanne, marta, oksana, piotr, elena, bram } = demo.people;
  const { assignments, publishPlan } = await createPlan(demo, 'Tunnels', 0, [
    pottingJob,
    { ...trimmingJob, start: '12:30' },
    wateringJob,
    { typeName: 'Weeding', people: 'Crew B', start: '13:30', durationMin: 120, locationCode: RESTRICTED_LOCATION_CODE },
  ]);
  await publishPlan();
  const [potting, trimming] = assignments as [Assignment, Assignment];
  const { activityTypeId, memberIds, durationMin, targetQty, batchId, revision: baseRevision } = trimming;
  await sanne.call('updateAssignment', {
    assignmentId: trimming.id,
    updateAssignmentInput: { activityTypeId, memberIds, durationMin, targetQty, batchId, baseRevision, start: '13:00' },
  });

  // The first part of the potting is done, at whatever hour the demo is loaded.
  const firstPart = { ...potting, durationMin: 150 };
  const startMs = Math.min(Date.parse(demo.getInstant(0, '07:00')), Date.now() - 160 * MINUTE_MS);
  await logWork(marta, firstPart, [marta.memberId], startMs, 310);
  await logWork(oksana, firstPart, [oksana.memberId], startMs, 280);
  await logWork(piotr, firstPart, [piotr.memberId], startMs, 260);
  await logWork(sanne, firstPart, [elena.memberId, bram.memberId], startMs, 390);
}

async function publishUsualPlan(demo: PlanningDemo, areaName: AreaName, dayOffset: number) {
  await (await createPlan(demo, areaName, dayOffset, usualJobs[areaName])).publishPlan();
}

export async function loadPlanning(baseDemo: Demo): Promise<void> {
  const { admin, today } = baseDemo;
  const demo: PlanningDemo = {
    ...baseDemo,
    activityTypes: await requireSafetyItems(baseDemo),
    crews: await createCrews(baseDemo),
    batches: [
      ...(await admin.call('searchBatches', { limit: 200 })).items,
      ...(await admin.call('searchBatches', { code: FEATURED_BATCH_CODE })).items,
    ],
    products: await admin.call('listProducts', undefined),
    locations: await admin.call('listLocations', undefined),
    todayIndex: countDaysBetween(getStartOfWeek(today, 1), today),
  };
  const areaNames = Object.keys(usualJobs) as AreaName[];
  await Promise.all(areaNames.map((areaName) => loadHistory(demo, areaName)));
  await Promise.all([publishUsualPlan(demo, 'Propagation', 0), publishUsualPlan(demo, 'Dispatch', 0)]);
  await Promise.all(Object.values(demo.people).map(markNotificationsRead));
  await Promise.all(areaNames.map((areaName) => publishUsualPlan(demo, areaName, 1)));
  await loadTunnelsToday(demo);
  await createPlan(demo, 'Tunnels', 2, [
    pottingJob,
    { ...wateringJob, people: ['kasia'] },
    { ...trimmingJob, people: ['ion', 'oksana'] },
  ]);
}
