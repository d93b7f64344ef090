import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/i18n';
import { createFormatter, type Formatter } from '@/i18n/format';
import { useProfile } from '@/store';
import { getDateInZone } from '@/utils/dates';

const TICK_INTERVAL_MS = 10_000;

export function useFormat(): Formatter {
  const language = useTranslation().i18n.language as Language;
  const { defaultLanguage, timeZone } = useProfile().organization;
  return useMemo(() => createFormatter(language, defaultLanguage, timeZone), [language, defaultLanguage, timeZone]);
}

/** Returns the current time in milliseconds, and renders again every few seconds. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return now;
}

/** Returns the date in the organization's time zone, and renders again when it changes. */
export function useToday(): string {
  const { timeZone } = useProfile().organization;
  const [today, setToday] = useState(() => getDateInZone(Date.now(), timeZone));
  useEffect(() => {
    const interval = setInterval(() => setToday(getDateInZone(Date.now(), timeZone)), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [timeZone]);
  return today;
}
