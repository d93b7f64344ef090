import type { ActivityEntryDetail, ActivityType, AssignmentDetail, Crew, PlanChange } from '@/services/api';
import { getDateInZone } from '@/utils/dates';

import { ProblemError, type MemoryServer } from './MemoryServer';

const POTTING_ID = '00000000-0000-4000-8000-000000000701';

export const createPlanningState = () => ({
  activityTypes: [
    { id: POTTING_ID, name: { en: 'Potting' }, unit: { en: 'pots' }, iconName: 'pottedPlant', safetyItemIds: [] },
  ] as ActivityType[],
  crews: [] as Crew[],
  /** All of them count as published. */
  assignments: [] as AssignmentDetail[],
  changes: [] as PlanChange[],
  entries: [] as ActivityEntryDetail[],
});

/** Stores today's potting for the signed-in member. */
export function addAssignment(server: MemoryServer, overrides: Partial<AssignmentDetail> = {}): AssignmentDetail {
  const { member, organization } = server.profile;
  const assignment = {
    id: crypto.randomUUID(),
    planId: crypto.randomUUID(),
    activityTypeId: POTTING_ID,
    memberIds: [member.id],
    date: getDateInZone(Date.now(), organization.timeZone),
    start: '07:00',
    durationMin: 240,
    doneQty: 0,
    note: '',
    revision: 1,
    ...overrides,
  };
  server.getState(createPlanningState).assignments.push(assignment);
  return assignment;
}

function addPlanRoutes(server: MemoryServer) {
  const state = server.getState(createPlanningState);
  const listDetails = () =>
    state.assignments.map((assignment) => ({
      ...assignment,
      doneQty: state.entries.reduce(
        (sum, entry) => sum + (entry.assignmentId === assignment.id ? (entry.qty ?? 0) : 0),
        0,
      ),
    }));
  server.handle('listActivityTypes', () => state.activityTypes);
  server.handle('listCrews', () => state.crews);
  server.handle('listPlans', () => []);
  server.handle('listTeamAssignments', listDetails);
  server.handle('getSchedule', () => ({
    assignments: listDetails().filter(({ memberIds }) => memberIds.includes(server.profile.member.id)),
    changes: state.changes,
  }));
  server.handle('markPlanChangesSeen', ({ seenPlanChangesInput: { lastChangeId } }) => {
    state.changes = state.changes.filter(({ id }) => id > lastChangeId);
    return {};
  });
  server.handle('getDayPlan', ({ date }) => ({
    status: 'published' as const,
    version: 1,
    revision: 1,
    members: [],
    assignments: listDetails().flatMap((detail) => (detail.date === date ? { ...detail, warnings: [] } : [])),
  }));
  server.handle('updateAssignment', ({ assignmentId, updateAssignmentInput: { baseRevision, ...input } }) => {
    const assignment = state.assignments.find(({ id }) => id === assignmentId);
    if (!assignment) throw new ProblemError(404, 'common.not_found');
    if (assignment.revision !== baseRevision) throw new ProblemError(409, 'planner.stale_assignment');
    return Object.assign(assignment, input, { revision: baseRevision + 1 });
  });
}

function addEntryRoutes(server: MemoryServer) {
  const { entries } = server.getState(createPlanningState);
  const listOwnEntries = () => entries.filter(({ memberId }) => memberId === server.profile.member.id);
  server.handle('listRecentActivityEntries', listOwnEntries);
  server.handle('listActivityEntries', ({ scope }) => ({ items: scope === 'team' ? entries : listOwnEntries() }));
  server.handle('createActivityEntry', ({ createActivityEntryInput: input }) => {
    const { member, organization } = server.profile;
    const { memberIds = [member.id], qty, note = '' } = input;
    const listStored = () => entries.filter(({ clientId }) => clientId === input.clientId);
    if (listStored().length > 0) return listStored();
    for (const memberId of memberIds) {
      entries.push({
        ...input,
        id: crypto.randomUUID(),
        memberId,
        note,
        date: getDateInZone(input.start, organization.timeZone),
        qty: qty && qty / memberIds.length,
        crewSize: memberIds.length,
        isSafetyOutdated: false,
        isSafetyMissing: false,
        enteredBy: member.id,
      });
    }
    return listStored();
  });
}

export function addPlanningRoutes(server: MemoryServer) {
  addPlanRoutes(server);
  addEntryRoutes(server);
}
