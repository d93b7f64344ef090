import { fillField, findText, goOffline, pickDate, pressButton, selectOption } from './support/actions';
import { expect, test } from './support/fixtures';
import { createWorker, getDateFromMonday, openLeaveApprovals, requestAnnualLeave } from './support/leave';

const NEXT_MONDAY = 7;

test('acceptance check 6: a pending request from another area does not appear', async ({ openApp, nursery }) => {
  const createAreaInput = { clientId: crypto.randomUUID(), name: 'Dispatch' };
  const otherArea = await nursery.admin.call('createArea', { createAreaInput });
  await requestAnnualLeave(await createWorker(nursery, 16), getDateFromMonday(NEXT_MONDAY));
  await requestAnnualLeave(
    await createWorker(nursery, 16, 'Diego Molina', otherArea.id),
    getDateFromMonday(NEXT_MONDAY),
  );
  const page = await openApp(await nursery.createMember('supervisor', 'Sanne de Wit'));

  await openLeaveApprovals(page);

  await expect(findText(page, 'Marta Kowalska')).toBeVisible();
  await expect(findText(page, 'Diego')).toBeHidden();
});

test("an approval reaches the worker's open screen", async ({ openApp, nursery }) => {
  const worker = await createWorker(nursery, 20);
  await requestAnnualLeave(worker, getDateFromMonday(NEXT_MONDAY));
  const workerPage = await openApp(worker);
  await pressButton(workerPage, 'Leave');
  await expect(findText(workerPage, '8 h pending')).toBeVisible();
  const page = await openApp(await nursery.createMember('supervisor', 'Sanne de Wit'));

  await openLeaveApprovals(page);
  await pressButton(page, /^Approve$/);

  await expect(findText(workerPage, 'Approved')).toBeVisible();
  await expect(findText(workerPage, '12 h')).toBeVisible();
});

test('rejecting needs a reason', async ({ openApp, nursery }) => {
  const worker = await createWorker(nursery, 16);
  const { id: requestId } = await requestAnnualLeave(worker, getDateFromMonday(NEXT_MONDAY));
  const page = await openApp(await nursery.createMember('supervisor', 'Sanne de Wit'));

  await openLeaveApprovals(page);
  await pressButton(page, 'Reject');
  await pressButton(page, 'Reject');
  await expect(findText(page, 'This is required')).toBeVisible();
  await fillField(page, 'Reason', 'Peak week');
  await pressButton(page, 'Reject');

  await expect(findText(page, 'No leave requests')).toBeVisible();
  expect(await worker.call('getLeaveRequest', { requestId })).toMatchObject({ rejectionReason: 'Peak week' });
});

test('a supervisor records past sick leave', async ({ openApp, nursery }) => {
  const worker = await nursery.createMember('worker', 'Marta Kowalska');
  const page = await openApp(await nursery.createMember('supervisor', 'Sanne de Wit'));

  await openLeaveApprovals(page);
  await pressButton(page, 'Record leave');
  await selectOption(page, 'Person', 'Marta Kowalska');
  await page.getByRole('radio', { name: 'Sick leave' }).click();
  await pickDate(page, 'First day', getDateFromMonday(-7));
  await pressButton(page, 'Record leave');

  await expect(findText(page, 'Leave recorded')).toBeVisible();
  expect((await worker.call('listLeaveRequests', {})).items).toMatchObject([{ status: 'approved', minutes: 480 }]);
});

test('leave approvals ask for a retry when offline', async ({ openApp, nursery }) => {
  const page = await openApp(await nursery.createMember('supervisor', 'Sanne de Wit'));
  await expect(findText(page, 'Hello, Sanne')).toBeVisible();
  await goOffline(page);

  await openLeaveApprovals(page);

  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});
