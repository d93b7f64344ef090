import { useFormat, useToday } from '@/components/common';
import { getProblem, type ApiError, type Problem } from '@/services/api';

/** The shared formatters, with those that are particular to leave. */
export function useLeaveFormat() {
  const format = useFormat();
  const currentYear = useToday().slice(0, 4);

  function formatParameter(name: string, value: unknown): unknown {
    if (name.endsWith('Min')) return format.formatDuration(Number(value));
    return name === 'date' ? format.formatDate(String(value), 'weekdayShort') : value;
  }

  /** Replaces the minutes and dates among a problem's parameters with display text. */
  function formatProblem(problem: Problem): Problem {
    const entries = Object.entries(problem.parameters ?? {});
    return {
      ...problem,
      parameters: Object.fromEntries(entries.map(([name, value]) => [name, formatParameter(name, value)])),
    };
  }

  return {
    ...format,
    formatProblem,
    /** The `catch` handler of a write whose refusal names minutes or a date. */
    rethrowFormatted: (error: unknown): never => {
      const problem = getProblem(error);
      throw problem ? ({ problem: formatProblem(problem) } satisfies ApiError) : error;
    },
    /** "15 Feb – 19 Feb", with the year when it is not this one. */
    formatPeriod: ({ from, to }: { from: string; to: string }) =>
      format.formatDateRange(from, to) + (to.startsWith(currentYear) ? '' : ` ${to.slice(0, 4)}`),
    formatSignedDuration: (minutes: number) => (minutes > 0 ? '+' : '') + format.formatDuration(minutes),
  };
}
