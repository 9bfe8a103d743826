import type { ReplyOf, Route } from '@hakobicho/domain/contract/route';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import type { ApiRequest } from '../../api/client';
import { useApiQuery } from '../../api/queries';
import { QueryFallback } from '../QueryView';
import { Screen } from '../Screen';

interface FormLoaderProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Loads a form's initial data once. It waits for fresh data, since saving a stale copy would undo newer edits. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>): ReactNode {
  const [initialData, setInitialData] = useState<Data>();
  if (initialData !== undefined) return children(initialData);
  if (query.isSuccess && query.fetchStatus === 'idle') setInitialData(query.data);
  return (
    <Screen title={title}>
      <QueryFallback query={query} />
    </Screen>
  );
}

interface RecordLoaderProps<R extends Route> {
  title: string;
  route: R;
  /** Undefined for a new record. */
  id: string | undefined;
  children: (record: ReplyOf<R> | undefined) => ReactNode;
}

/** `FormLoader` for a form that creates a record or edits the one with `id`. */
export function RecordLoader<R extends Route>({
  title,
  route,
  id,
  children,
}: RecordLoaderProps<R>): ReactNode {
  const query = useApiQuery(route, { params: { id } } as unknown as ApiRequest<R>, {
    enabled: id !== undefined,
  });
  if (id === undefined) return children(undefined);
  return (
    <FormLoader key={id} title={title} query={query}>
      {children}
    </FormLoader>
  );
}
