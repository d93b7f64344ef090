import satelliteAntenna from '@iconify-icons/fluent-emoji-flat/satellite-antenna';
import wiltedFlower from '@iconify-icons/fluent-emoji-flat/wilted-flower';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { translateProblem } from '@/i18n';
import { getProblem } from '@/services/api';
import { useIsOnline } from '@/store';

import { EmptyState } from './EmptyState';
import { Skeleton, type SkeletonShape } from './Skeleton';

/** The part of an RTK Query result that decides what to show. */
export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  refetch: () => unknown;
}

export interface QueryOptions {
  skeleton?: SkeletonShape;
  /** Shows the retry message offline instead of figures that may be out of date. */
  requiresConnection?: boolean;
}

/** Returns the loading, offline or error state of a query, or undefined when its data can be shown. */
export function useQueryFallback(query: QueryState<unknown>, { skeleton, requiresConnection }: QueryOptions) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const problem = getProblem(query.error);
  const isRefused = problem !== undefined && problem.status < 500;
  const hasFailed = !isOnline || query.error !== undefined;

  if (query.currentData !== undefined && !isRefused && !(requiresConnection && hasFailed)) return undefined;
  if (!hasFailed) return <Skeleton shape={skeleton} />;
  return (
    <EmptyState
      isCompact={skeleton === 'card'}
      picture={problem ? wiltedFlower : satelliteAntenna}
      title={problem ? t('common.loadFailed') : t('common.noConnection')}
      message={problem ? translateProblem(problem) : t('common.noConnectionMessage')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: query.refetch }}
    />
  );
}

interface QueryViewProps<Data> extends QueryOptions {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ query, children, ...options }: QueryViewProps<Data>) {
  return useQueryFallback(query, options) ?? children(query.currentData as Data);
}
