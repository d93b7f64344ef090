import type { Member } from '@/services/api';
import { addDays, combineDateAndTime, getDateInZone } from '@/utils/dates';

import { createOrganization, createPerson, TIME_ZONE, type Person } from '../accounts';
import { createApiClient } from '../apiClient';
import { DEMO_ADMIN_USERNAME } from './logins';

const AREA_NAMES = ['Tunnels', 'Propagation', 'Dispatch'] as const;
/** The nursery is created this many days ago; no history may be older. */
export const HISTORY_DAY_COUNT = 84;

export type AreaName = (typeof AREA_NAMES)[number];

const staff = {
  sanne: ['Sanne de Wit', 'supervisor', 'Tunnels'],
  marta: ['Marta Kowalska', 'worker', 'Tunnels'],
  ion: ['Ion Popa', 'worker', 'Tunnels'],
  oksana: ['Oksana Danylko', 'worker', 'Tunnels'],
  luis: ['Luis Herrera', 'worker', 'Tunnels'],
  piotr: ['Piotr Nowak', 'worker', 'Tunnels'],
  elena: ['Elena Dumitru', 'worker', 'Tunnels'],
  bram: ['Bram Jansen', 'worker', 'Tunnels'],
  kasia: ['Kasia Zielińska', 'worker', 'Tunnels'],
  andriy: ['Andriy Bondar', 'worker', 'Tunnels'],
  pieter: ['Pieter Bakker', 'worker', 'Tunnels'],
  joost: ['Joost van Dijk', 'supervisor', 'Propagation'],
  carmen: ['Carmen Ortega', 'worker', 'Propagation'],
  mihai: ['Mihai Stan', 'worker', 'Propagation'],
  lotte: ['Lotte Meijer', 'worker', 'Propagation'],
  iryna: ['Iryna Savchuk', 'worker', 'Propagation'],
  tomasz: ['Tomasz Wójcik', 'worker', 'Propagation'],
  femke: ['Femke Mulder', 'supervisor', 'Dispatch'],
  diego: ['Diego Molina', 'worker', 'Dispatch'],
  ruben: ['Ruben de Graaf', 'worker', 'Dispatch'],
  ana: ['Ana Marinescu', 'worker', 'Dispatch'],
  tom: ['Tom Visser', 'sales', 'Dispatch'],
  noor: ['Noor Hendriks', 'sales', 'Dispatch'],
} satisfies Record<string, [displayName: string, role: Member['roles'][number], areaName: AreaName]>;

export type DemoPerson = Person & { role: Member['roles'][number]; areaName: AreaName };

/** The demo nursery's people, for the loaders of the other features. */
export interface Demo {
  today: string;
  admin: Person;
  people: Record<keyof typeof staff, DemoPerson>;
  newStarter: Person;
  areaIds: Record<AreaName, string>;
  secondNursery: { admin: Person; areaId: string };
  /** Returns the instant of a local time on the day `dayOffset` days from today. */
  getInstant: (dayOffset: number, time: string) => string;
}

async function createArea(admin: Person, name: string): Promise<string> {
  return (await admin.call('createArea', { createAreaInput: { clientId: crypto.randomUUID(), name } })).id;
}

export async function loadPeople(apiUrl: string): Promise<Demo> {
  const today = getDateInZone(Date.now(), TIME_ZONE);
  const getInstant = (dayOffset: number, time: string) =>
    combineDateAndTime(addDays(today, dayOffset), time, TIME_ZONE);
  const createdAt = getInstant(-HISTORY_DAY_COUNT, '06:00');
  const operator = createApiClient(apiUrl).at(createdAt);
  const startDate = addDays(today, -400);

  const admin = await createOrganization(operator, 'De Linde Nurseries', 'Anna Brouwer', DEMO_ADMIN_USERNAME);
  const areaIds = {} as Demo['areaIds'];
  for (const name of AREA_NAMES) areaIds[name] = await createArea(admin, name);

  const people = {} as Demo['people'];
  for (const [index, [username, [displayName, role, areaName]]] of Object.entries(staff).entries()) {
    const member = {
      displayName,
      roles: [role],
      areaIds: [areaIds[areaName]],
      startDate,
      contractMin: 2400,
      payrollNumber: String(1001 + index),
    };
    people[username as keyof typeof staff] = {
      ...(await createPerson(admin.at(createdAt), username, member)),
      role,
      areaName,
    };
  }
  const newStarter = await createPerson(admin, 'daria', {
    displayName: 'Daria Melnyk',
    roles: ['worker'],
    areaIds: [areaIds.Tunnels],
    startDate: addDays(today, 9),
  });

  const secondAdmin = await createOrganization(operator, 'Heathland Trees', 'Willem Kok', 'willem');
  const secondNursery = { admin: secondAdmin, areaId: await createArea(secondAdmin, 'Field') };
  const worker = { roles: ['worker' as const], areaIds: [secondNursery.areaId], startDate };
  const guest = await secondAdmin.call('createMember', {
    createMemberInput: { ...worker, clientId: crypto.randomUUID(), displayName: 'Pieter Bakker' },
  });
  const { code } = await secondAdmin.call('inviteMember', { memberId: guest.id, invitationInput: {} });
  await people.pieter.call('acceptInvitation', { invitationCode: { code } });
  const formerWorker = await createPerson(secondAdmin, 'jonas', { ...worker, displayName: 'Jonas Peeters' });
  await secondAdmin.call('deactivateMember', {
    memberId: formerWorker.memberId,
    deactivationInput: { reason: 'Season ended' },
  });

  await createOrganization(createApiClient(apiUrl), 'New Leaf Nursery', 'Eva Smit', 'eva');
  return { today, admin, people, newStarter, areaIds, secondNursery, getInstant };
}
