import type { ClockEvent, ClockEventInput, OnSiteBoard, Roster, Site } from '@/services/api';

import { ProblemError, type MemoryServer } from './MemoryServer';

export function createClockRecords() {
  return {
    events: [] as ClockEvent[],
    sites: [] as Site[],
    roster: { members: [], crews: [] } as Roster,
    board: {
      generatedAt: new Date().toISOString(),
      onSite: [],
      notIn: [],
      onLeave: [],
      overdueShifts: [],
      attention: { flaggedEvents: [], overdueReviewLists: [], pendingLeaveCount: 0, pendingTimesheetCount: 0 },
    } as OnSiteBoard,
  };
}

export function addClockRoutes(server: MemoryServer): void {
  const records = server.getState(createClockRecords);
  const listEvents = (memberId: string) => records.events.filter((event) => event.memberId === memberId);

  function storeEvent(memberId: string, { clientId, kind, at }: ClockEventInput, fields: Partial<ClockEvent>) {
    const duplicate = records.events.find(({ id }) => id === clientId);
    if (duplicate) return duplicate;
    if (kind === (listEvents(memberId).at(-1)?.kind ?? 'out'))
      throw new ProblemError(409, kind === 'in' ? 'clock.already_clocked_in' : 'clock.not_clocked_in');
    const receivedAt = new Date().toISOString();
    const event = { id: clientId, memberId, kind, at, receivedAt, manual: true, flags: [], ...fields };
    records.events.push(event);
    return event;
  }

  server.handle('listSites', () => records.sites);
  server.handle('getBoard', () => records.board);
  server.handle('getClockState', () => ({ events: listEvents(server.profile.member.id) }));
  server.handle('getRoster', () => ({
    ...records.roster,
    members: records.roster.members.map((member) => {
      const latestEvent = listEvents(member.memberId).at(-1);
      return { ...member, latestKind: latestEvent?.kind, latestAt: latestEvent?.at };
    }),
  }));
  server.handle('recordClockEvent', ({ clockEventInput: input }) =>
    storeEvent(server.profile.member.id, input, { manual: !input.code, siteId: input.code?.split(':')[3] }),
  );
  server.handle('recordCrewClockEvent', ({ memberId, crewClockEventInput: input }) =>
    storeEvent(memberId, input, { manual: !input.badgeId, enteredBy: server.profile.member.id }),
  );
}
