import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProfile, createMemoryServer } from '@/dev/memoryServer';
import { buildTimesheetDetail, createHoursState } from '@/dev/memoryServer/hours';
import { phoneAdapters } from '@/services/device/phoneAdapters';
import { fillField, openTab, pressButton, renderApp } from '@/test/renderApp';

const WEEK_START = '2026-11-02';

async function openRejectedWeek() {
  const server = createMemoryServer(buildProfile());
  const week = buildTimesheetDetail(server.profile.member.id, WEEK_START, {
    status: 'rejected',
    reason: 'Friday is missing',
  });
  server.getState(createHoursState).weeks.push(week);
  await renderApp({ server });
  await pressButton('Hours');
  await pressButton(/Friday is missing/);
  return { server, week };
}

test('a rejected week is submitted again', async () => {
  const { week } = await openRejectedWeek();

  await pressButton('Submit again');
  await pressButton('Submit again');

  await waitFor(() => expect(week.timesheet.status).toBe('submitted'));
});

test('a report names its day and what is wrong', async () => {
  const { week } = await openRejectedWeek();

  await pressButton('Report a wrong time');
  await fireEvent.press(screen.getByRole('radio', { name: 'Fri' }));
  await fireEvent.press(screen.getByRole('radio', { name: 'Shift missing' }));
  await fillField('What should it be?', '07:00 to 12:00');
  await pressButton('Send to supervisor');

  expect(await screen.findByText('Waiting for a supervisor')).toBeOnTheScreen();
  expect(week.reports).toMatchObject([{ date: '2026-11-06', kind: 'missing_shift', message: '07:00 to 12:00' }]);
});

test('a payroll export goes to the share sheet', async () => {
  const server = createMemoryServer(buildProfile('admin'));
  const file = { fileName: 'payroll.csv', contentType: 'text/csv', content: 'YQ==' };
  const total = {
    recordedMin: 0,
    approvedMin: 0,
    bankedMin: 0,
    payableMin: 0,
    holidayMin: 0,
    leaveMin: {},
    payoutMin: {},
  };
  const lists = { members: [], unapprovedWeeks: [], leaveTypes: [] };
  server.handle('getPayrollStatement', ({ from, to }) => ({
    firstDate: from,
    lastDate: to,
    checksum: '',
    total,
    ...lists,
  }));
  server.handle('exportPayroll', () => file);
  const shareFile = jest.fn();
  await renderApp({ server, adapters: { documents: { ...phoneAdapters.documents, shareFile } } });
  await openTab('Me');
  await pressButton(/Admin/);
  await pressButton(/Payroll/);
  await pressButton('Show hours');

  await pressButton('Export');
  await pressButton(/CSV by day/);

  await waitFor(() => expect(shareFile).toHaveBeenCalledWith(file));
  expect(server.listCalls('exportPayroll')).toMatchObject([{ payrollExportInput: { format: 'days_csv' } }]);
});
