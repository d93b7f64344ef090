import { useTranslation } from 'react-i18next';

import { useAction, useAreas, useColleagues, useFormat, useServices } from '@/components/common';
import type { DayPlan, PlannedAssignment } from '@/services/api';
import { getDateInZone } from '@/utils/dates';
import { html, renderDocument } from '@/utils/html';
import { joinParts } from '@/utils/text';

import { useActivityTypes } from './useActivityTypes';
import type { PlanKey } from './usePlanActions';
import { describeCrop } from './WorkHeading';

/** Prints the day plan for the notice board. Of the warnings it shows only restricted entry: the others are personal. */
export function usePrintPlan({ areaId, date }: PlanKey, plan: DayPlan) {
  const { t } = useTranslation();
  const { documents } = useServices().adapters;
  const { formatDate, formatTime, formatDuration, timeZone } = useFormat();
  const { getAreaName } = useAreas();
  const { getName } = useColleagues();
  const { getTypeName, formatQty } = useActivityTypes();

  // "Tomorrow" would go out of date on paper.
  const formatInstant = (instant: string) =>
    `${formatDate(getDateInZone(instant, timeZone), 'weekdayShort')} ${formatTime(instant)}`;

  function renderRow(assignment: PlannedAssignment) {
    const restrictionEnd = assignment.warnings.find(({ kind }) => kind === 'restricted_entry')?.until;
    return html`<tr>
      <td>
        <b>${assignment.start}</b>
        <div class="muted">${formatDuration(assignment.durationMin)}</div>
      </td>
      <td>
        <b>${getTypeName(assignment.activityTypeId)}</b>
        <div>${joinParts(describeCrop(assignment), assignment.batchCode)}</div>
        <div class="muted">${assignment.note}</div>
        <b>${restrictionEnd && t('planner.restrictedEntry', { time: formatInstant(restrictionEnd) })}</b>
      </td>
      <td>${joinParts(assignment.crewName, assignment.memberIds.map(getName).sort().join(', '))}</td>
      <td class="number">${formatQty(assignment.activityTypeId, assignment.targetQty)}</td>
    </tr>`;
  }

  return useAction(() => {
    const title = joinParts(getAreaName(areaId), formatDate(date, 'weekdayLong'));
    const status = plan.version > 0 ? t('planner.version', { version: plan.version }) : t('planner.status.draft');
    const body = html`<h1>${title}</h1>
      <div class="muted">${status}</div>
      <table>
        <tr>
          <th>${t('planner.start')}</th>
          <th>${t('planner.activity')}</th>
          <th>${t('planner.people')}</th>
          <th class="number">${t('planner.target')}</th>
        </tr>
        ${plan.assignments.map(renderRow)}
      </table>`;
    return documents.print(renderDocument(title, body));
  });
}
