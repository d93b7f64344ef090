import type { ClockEvent, ClockEventInput } from '@/services/api';
import { addDays, countDaysBetween, getStartOfWeek, getTimeInZone, moment } from '@/utils/dates';

import { TIME_ZONE, type Person } from '../accounts';
import type { AreaName, Demo, DemoPerson } from './people';
import { createRandom } from './random';

type Username = keyof Demo['people'];
type Kind = ClockEvent['kind'];

const FULL_WEEK_COUNT = 6;
const MINUTE_MS = 60_000;
const siteNames: Record<AreaName, string> = {
  Tunnels: 'Tunnel gate',
  Propagation: 'Propagation house',
  Dispatch: 'Loading dock',
};
const supervisorNames = { Tunnels: 'sanne', Propagation: 'joost', Dispatch: 'femke' } as const;
/** Their supervisor clocks them with a badge. */
const BADGE_HOLDERS: Username[] = ['bram', 'elena', 'tomasz'];
const NOT_IN_TODAY: Username[] = ['ion', 'andriy', 'iryna', 'luis'];

/** The days without shifts, counted from this week's Monday, for which leave can be recorded. */
export const demoAbsences: { username: Username; firstDay: number; lastDay: number }[] = [
  { username: 'marta', firstDay: -25, lastDay: -24 },
  { username: 'piotr', firstDay: -21, lastDay: -17 },
  { username: 'carmen', firstDay: -13, lastDay: -12 },
  { username: 'kasia', firstDay: 0, lastDay: 8 },
  { username: 'mihai', firstDay: 0, lastDay: 8 },
  { username: 'ruben', firstDay: 0, lastDay: 8 },
];

interface Worker {
  username: Username;
  person: DemoPerson;
  supervisor: Person;
  code: string;
  badgeId?: string;
}

function addMinutes(instant: string, minuteCount: number): string {
  return new Date(Date.parse(instant) + minuteCount * MINUTE_MS).toISOString();
}

function recordEvent(worker: Worker, kind: Kind, at: string, overrides: Partial<ClockEventInput> = {}) {
  const { person, supervisor, code, badgeId } = worker;
  const timing = { clientId: crypto.randomUUID(), kind, at, sentAt: overrides.sentAt ?? at };
  return badgeId
    ? supervisor
        .at(timing.sentAt)
        .call('recordCrewClockEvent', { memberId: person.memberId, crewClockEventInput: { ...timing, badgeId } })
    : person.at(timing.sentAt).call('recordClockEvent', { clockEventInput: { ...timing, code, ...overrides } });
}

async function createSites({ admin, areaIds, secondNursery, getInstant }: Demo): Promise<Record<AreaName, string>> {
  const createSite = (owner: Person, areaId: string, name: string) =>
    owner
      .at(getInstant(-60, '09:00'))
      .call('createSite', { createSiteInput: { clientId: crypto.randomUUID(), areaId, name } });
  const codes = {} as Record<AreaName, string>;
  for (const [areaName, name] of Object.entries(siteNames) as [AreaName, string][]) {
    const site = await createSite(admin, areaIds[areaName], name);
    codes[areaName] = (await admin.call('getSitePoster', { siteId: site.id })).code;
  }
  await createSite(admin, areaIds.Tunnels, 'Canteen');
  await createSite(secondNursery.admin, secondNursery.areaId, 'Barn');
  return codes;
}

async function correctFinish({ person, supervisor }: Worker, out: ClockEvent) {
  await supervisor.at(addMinutes(out.at, 150)).call('correctClockEvents', {
    memberId: person.memberId,
    clockCorrectionInput: {
      reason: 'Stayed on to load the late lorry',
      voidEventIds: [out.id],
      addEvents: [{ clientId: crypto.randomUUID(), kind: 'out', at: addMinutes(out.at, 90) }],
    },
  });
}

/** `day` counts from this week's Monday. */
async function recordShift(worker: Worker, day: number, start: string, random: ReturnType<typeof createRandom>) {
  const overtimeMin = random.drawFraction() < 0.1 ? random.drawInteger(30, 90) : 0;
  const end = addMinutes(start, 480 + random.drawInteger(-6, 8) + overtimeMin);
  const isManual = random.drawFraction() < 0.06;
  const isLate = random.drawFraction() < 0.05;
  const matches = (username: Username, expectedDay: number) => worker.username === username && day === expectedDay;

  await recordEvent(worker, 'in', start, isManual ? { code: undefined } : {});
  if (matches('oksana', -5)) {
    await recordEvent(worker, 'out', end, { code: undefined, isTyped: true, sentAt: addMinutes(start, 23 * 60) });
    return;
  }
  const out = await recordEvent(worker, 'out', end, isLate ? { sentAt: addMinutes(end, 55) } : {});
  if (matches('marta', -6) || matches('diego', -11) || matches('lotte', -19)) await correctFinish(worker, out);
}

/** Returns 06:58 during working hours, and a recent time on today's date at any other hour. */
function getTodayStart({ getInstant }: Demo): string {
  const time = getTimeInZone(Date.now(), TIME_ZONE);
  if (time >= '07:45' && time < '17:00') return getInstant(0, '06:58');
  return new Date(Math.max(Date.now() - 222 * MINUTE_MS, Date.parse(getInstant(0, '00:00')))).toISOString();
}

async function recordHistory(demo: Demo, worker: Worker, seed: number) {
  const { username } = worker;
  const random = createRandom(seed);
  const todayIndex = countDaysBetween(getStartOfWeek(demo.today, 1), demo.today);
  const isAbsent = (day: number) =>
    demoAbsences.some((absence) => absence.username === username && day >= absence.firstDay && day <= absence.lastDay);

  for (let day = -7 * FULL_WEEK_COUNT; day < todayIndex; day++) {
    const dayOffset = day - todayIndex;
    if (username === 'ion' && dayOffset === -1) {
      await recordEvent(worker, 'in', demo.getInstant(-1, '06:55'));
    } else if (moment.utc(addDays(demo.today, dayOffset)).isoWeekday() <= 5 && !isAbsent(day)) {
      await recordShift(
        worker,
        day,
        addMinutes(demo.getInstant(dayOffset, '06:50'), random.drawInteger(0, 14)),
        random,
      );
    }
  }
  if (isAbsent(todayIndex) || NOT_IN_TODAY.includes(username)) return;
  const start = addMinutes(getTodayStart(demo), username === 'marta' ? 0 : random.drawInteger(1, 32));
  const at = new Date(Math.min(Date.parse(start), Date.now())).toISOString();
  await recordEvent(worker, 'in', at, username === 'oksana' ? { code: undefined } : {});
}

export async function loadClock(demo: Demo): Promise<void> {
  const codes = await createSites(demo);
  const memberIds = BADGE_HOLDERS.map((username) => demo.people[username].memberId);
  const badges = await demo.admin
    .at(demo.getInstant(-60, '09:00'))
    .call('issueBadges', { issueBadgesInput: { memberIds } });
  const workers = (Object.entries(demo.people) as [Username, DemoPerson][])
    .filter(([, person]) => person.role !== 'sales')
    .map(([username, person]) => ({
      username,
      person,
      supervisor: demo.people[supervisorNames[person.areaName]],
      code: codes[person.areaName],
      badgeId: badges.find((badge) => badge.memberId === person.memberId)?.id,
    }));
  await Promise.all(workers.map((worker, index) => recordHistory(demo, worker, 7919 * (index + 1))));
}
