import type { TFunction } from 'i18next';

import type { Formatter } from '@/i18n/format';
import type { Notification } from '@/services/api';

/** The end of a parameter's name says how it is shown. */
export function formatParameter(name: string, value: unknown, format: Formatter): unknown {
  if (typeof value === 'number') {
    if (name.endsWith('Min')) return format.formatDuration(value);
    // i18next picks the plural form from a numeric `count`.
    return name === 'count' ? value : format.formatNumber(value);
  }
  if (typeof value === 'string') {
    if (/(^d|D)ate$/.test(name)) return format.formatDate(value, 'weekdayShort');
    if (/(^w|W)eek$/.test(name)) return format.formatWeek(value);
    return name.endsWith('At') ? format.formatDateTime(value) : value;
  }
  return typeof value === 'object' && value !== null && !Array.isArray(value) ? format.pickText(value) : value;
}

/** The kind "leave.approved" has its text at "leave.notifications.approved". A newer server's kind gets a general text. */
export function translateNotification(
  { kind, parameters }: Pick<Notification, 'kind' | 'parameters'>,
  t: TFunction,
  format: Formatter,
): string {
  const replace = Object.fromEntries(
    Object.entries(parameters).map(([name, value]) => [name, formatParameter(name, value, format)]),
  );
  const count = typeof parameters.count === 'number' ? parameters.count : undefined;
  return t(kind.replace('.', '.notifications.'), { replace, count, defaultValue: t('inbox.unknownKind') });
}
