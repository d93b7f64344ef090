import type { PayrollPeriod, TimeReport, Timesheet, TimesheetDetail } from '@/services/api';
import { addDays } from '@/utils/dates';

import { ProblemError, type MemoryServer } from './MemoryServer';

export function createHoursState() {
  return { weeks: [] as TimesheetDetail[], periods: [] as PayrollPeriod[] };
}

/** Returns a clean, submitted week without shifts. */
export function buildTimesheetDetail(
  memberId: string,
  weekStart: string,
  sheet: Partial<Timesheet> = {},
): TimesheetDetail {
  const totals = { plannedMin: 0, recordedMin: 0, bankedMin: 0, manualCount: 0, lateCount: 0 };
  return {
    timesheet: { memberId, weekStart, status: 'submitted', issues: [], ...totals, ...sheet },
    days: Array.from({ length: 7 }, (_, index) => ({
      date: addDays(weekStart, index),
      plannedMin: 0,
      recordedMin: 0,
      shifts: [],
      voidedEvents: [],
      absences: [],
    })),
    reports: [],
    history: [],
  };
}

export function addHoursRoutes(server: MemoryServer): void {
  const { weeks, periods } = server.getState(createHoursState);
  const getOwnId = () => server.profile.member.id;
  const listSheets = () => weeks.map((week) => week.timesheet);
  const listOthersSheets = (status: Timesheet['status']) =>
    listSheets().filter((sheet) => sheet.status === status && sheet.memberId !== getOwnId());

  function findWeek(memberId: string, date: string): TimesheetDetail {
    const week = weeks.find(
      ({ timesheet, days }) => timesheet.memberId === memberId && days.some((day) => day.date === date),
    );
    if (!week) throw new ProblemError(404, 'common.not_found');
    return week;
  }
  function updateSheet(memberId: string, weekStart: string, changes: Partial<Timesheet>) {
    Object.assign(findWeek(memberId, weekStart).timesheet, changes);
    return {};
  }

  server.handle('listTimesheets', ({ memberId }) => ({
    items: listSheets().filter((sheet) => sheet.memberId === memberId),
  }));
  server.handle('getTimesheet', ({ memberId, weekStart }) => findWeek(memberId, weekStart));
  server.handle('listTimesheetApprovals', ({ isRejected }) => ({
    items: listOthersSheets(String(isRejected) === 'true' ? 'rejected' : 'submitted'),
  }));
  server.handle('getPendingTimesheetCount', () => ({ count: listOthersSheets('submitted').length }));
  server.handle('submitTimesheet', ({ weekStart }) => updateSheet(getOwnId(), weekStart, { status: 'submitted' }));
  server.handle('rejectTimesheet', ({ memberId, weekStart, timesheetRejectionInput }) =>
    updateSheet(memberId, weekStart, { status: 'rejected', ...timesheetRejectionInput }),
  );
  server.handle('approveTimesheet', ({ memberId, weekStart, timesheetApprovalInput }) => {
    if (findWeek(memberId, weekStart).timesheet.recordedMin !== timesheetApprovalInput.recordedMin) {
      throw new ProblemError(409, 'hours.timesheet_changed');
    }
    return updateSheet(memberId, weekStart, { status: 'approved', ...timesheetApprovalInput });
  });
  server.handle('approveCleanTimesheets', ({ bulkApprovalInput: { timesheets } }) => {
    for (const { memberId, weekStart, recordedMin } of timesheets) {
      updateSheet(memberId, weekStart, { status: 'approved', approvedMin: recordedMin });
    }
    return { approvedCount: timesheets.length };
  });
  server.handle('createTimeReport', ({ timeReportInput: { clientId, message = '', ...input } }) => {
    const { reports } = findWeek(getOwnId(), input.date);
    const stored = reports.find((report) => report.id === clientId);
    if (stored) return stored;
    const report: TimeReport = {
      ...input,
      id: clientId,
      memberId: getOwnId(),
      message,
      reply: '',
      createdAt: new Date().toISOString(),
    };
    reports.push(report);
    return report;
  });
  server.handle('listPayrollPeriods', () => ({ items: periods }));
}
