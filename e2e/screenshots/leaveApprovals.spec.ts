import { pressButton } from '../support/actions';
import { capture, captureQueryStates, signInToDemo } from '../support/capture';
import { test } from '../support/fixtures';
import { openLeaveApprovals } from '../support/leave';

test('leave approvals', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('sanne'));
  await openLeaveApprovals(page);
  await capture(page, 'leave-approvals');
  await pressButton(page, 'Marta Kowalska');
  await capture(page, 'leave-approvals-request');
  await pressButton(page, 'Reject');
  await capture(page, 'leave-approvals-reject');
});

test('upcoming and recorded leave', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('sanne'));
  await openLeaveApprovals(page);
  await page.getByRole('radio', { name: 'Upcoming' }).click();
  await capture(page, 'leave-approvals-upcoming');
  await pressButton(page, 'Record leave');
  await capture(page, 'leave-approvals-record');
});

test('leave approvals states', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('sanne'));
  await captureQueryStates(page, 'leave-approvals', '/leave-approvals', () => openLeaveApprovals(page));
});
