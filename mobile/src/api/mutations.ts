import type { ReplyOf, Route } from '@hakobicho/domain/contract/route';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { showToast } from '../store/toast';
import { type ApiRequest, callApi } from './client';
import { getErrorMessage, hasErrorCode } from './errors';
import { queryClient } from './queryClient';

/** Sends a write, then invalidates every query. A failed write invalidates too: it may have committed. */
export async function mutateApi<R extends Route>(route: R, request: ApiRequest<R>): Promise<ReplyOf<R>> {
  try {
    return await callApi(route, request);
  } finally {
    void queryClient.invalidateQueries();
  }
}

/** State for a button's async action. A failure is shown as a toast. */
export function useAction<Input = void, Result = unknown>(
  action: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  return useMutation({
    mutationFn: (input: Input) => action(input),
    onError(error) {
      // `plan_required` already shows the upgrade card.
      if (!hasErrorCode(error, 'plan_required')) showToast(getErrorMessage(error), 'danger');
    },
  });
}
