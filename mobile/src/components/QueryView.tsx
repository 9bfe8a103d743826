import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getErrorMessage, hasErrorCode } from '../api/errors';
import { tCommon } from '../i18n/messages/common';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

type QueryState = Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & { refetch: () => unknown };

/** The offline, failed or loading state of a query that has no data. */
export function QueryFallback({ query }: { query: QueryState }): ReactNode {
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="muted"
        title={tCommon('needsConnection')}
        hint={tCommon('needsConnectionHint')}
      />
    );
  }
  if (!query.error || query.isFetching) return <Skeleton />;
  const hint = getErrorMessage(query.error);
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <EmptyState icon="help-circle-outline" tone="muted" title={tCommon('recordMissing')} hint={hint} />
    );
  }
  const action = { label: tCommon('retry'), onPress: query.refetch };
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={tCommon('loadFailed')}
      hint={hint}
      action={action}
    />
  );
}

interface Props<Data> {
  query: QueryState & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

/** Cached data stays visible when a refetch fails, unless the record no longer exists. */
function getVisibleData<Data>(query: Props<Data>['query']): Data | undefined {
  return hasErrorCode(query.error, 'not_found') ? undefined : query.data;
}

export function QueryView<Data>({ query, children }: Props<Data>): ReactNode {
  const data = getVisibleData(query);
  return data === undefined ? <QueryFallback query={query} /> : children(data);
}

/** `QueryView` for `children` that render their own `Screen`. */
export function QueryScreen<Data>({ title, query, children }: Props<Data> & { title: string }): ReactNode {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen title={title}>
      <QueryFallback query={query} />
    </Screen>
  );
}
