import { t } from '@/i18n';
import type { Formatter } from '@/i18n/format';
import type { BoardMember, OnSiteBoard } from '@/services/api';
import { getDateInZone } from '@/utils/dates';
import { html, renderDocument, type Html } from '@/utils/html';
import { joinParts } from '@/utils/text';

import { describeActivity, describeTiming } from './descriptions';
import type { MemberGroup } from './groups';

const STYLES = `
  table { table-layout: fixed; margin-top: 0; }
  h2 { break-after: avoid; }
  .tick { width: 11mm; }
  .time { width: 34mm; }
  .box { width: 5mm; height: 5mm; border: 0.4mm solid; border-radius: 1mm; }`;

/** Members who never clocked out are listed too, because they may still be on site. */
export function renderRollCall(
  board: OnSiteBoard,
  areaGroups: MemberGroup[],
  orgName: string,
  format: Formatter,
): Html {
  const formatInstant = (instant: string) =>
    `${format.formatDate(getDateInZone(instant, format.timeZone))} ${format.formatTime(instant)}`;
  const renderRow = (member: BoardMember) =>
    html`<tr>
      <td class="tick"><div class="box"></div></td>
      <td><strong>${member.displayName}</strong></td>
      <td>${member.work && describeActivity(member.work, format)}</td>
      <td class="muted">${member.work && describeTiming(member.work, board.generatedAt, format)}</td>
      <td class="number time">${member.clockedInAt && formatInstant(member.clockedInAt)}</td>
    </tr>`;
  const groups = [...areaGroups, { title: t('attendance.rollCall.neverClockedOut'), members: board.overdueShifts }];
  const sections = groups.map(
    ({ title, members }) =>
      members.length > 0 &&
      html`<h2>${title} (${members.length})</h2>
        <table>
          ${members.map(renderRow)}
        </table>`,
  );
  const title = t('attendance.rollCall.title');
  const summary = joinParts(
    orgName,
    formatInstant(board.generatedAt),
    `${t('attendance.title')}: ${board.onSite.length}`,
  );
  return renderDocument(
    title,
    html`<h1>${title}</h1>
      <p class="muted">${summary}</p>
      ${sections}`,
    STYLES,
  );
}
