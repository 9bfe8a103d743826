import {
  buildPath,
  fileReply,
  type ReplyOf,
  type RequestOf,
  type Route,
} from '@hakobicho/domain/contract/route';
import type { Feature } from '@hakobicho/domain/plans';
import type { AxiosRequestConfig } from 'axios';
import { getDeviceServices, type LocalFile } from '../services/device';
import { selectMembership, useSession } from '../store/session';
import { hasUnsavedForm } from '../store/unsavedForms';
import { useUpgradePrompt } from '../store/upgradePrompt';
import { ApiError } from './errors';
import { endSession } from './session';
import { requestFile, requestJson } from './transport';

export type ApiRequest<R extends Route> = RequestOf<R, LocalFile>;

interface CallOptions {
  /** A failed background request never navigates or prompts. */
  isBackground?: boolean;
  /** Defaults to the selected business. */
  businessId?: string;
}

async function handleForegroundError({ code, details }: ApiError): Promise<void> {
  if (code === 'plan_required') useUpgradePrompt.setState({ feature: details[0]?.problem as Feature });
  if (code === 'unreachable' && !hasUnsavedForm() && !useSession.getState().isWorkingOffline) {
    useSession.setState({ interruption: { reason: 'unreachable' } });
  }
  if (code === 'unauthorized') {
    if (!hasUnsavedForm()) await endSession();
    useSession.setState({ interruption: { reason: 'unauthorized' } });
  }
}

/** Sends one request of the contract. Rejects with `ApiError`. */
export async function callApi<R extends Route>(
  route: R,
  request: ApiRequest<R>,
  options: CallOptions = {},
): Promise<ReplyOf<R>> {
  const { apiUrl, files } = getDeviceServices();
  const session = useSession.getState();
  const businessId = options.businessId ?? selectMembership(session)?.businessId;
  const { params, query, body, file } = request as {
    params?: object;
    query?: object;
    body?: object;
    file?: LocalFile;
  };
  const config: AxiosRequestConfig = {
    method: route.method,
    url: apiUrl + buildPath(route, { businessId, ...params }),
    params: query,
    headers: { authorization: session.token && `Bearer ${session.token}` },
    // Without a body, axios sends a POST as form-urlencoded, which the API rejects.
    data: route.method === 'POST' ? (body ?? {}) : body,
  };
  if (file) {
    config.data = await files.createUploadBody(file);
    config.headers = { ...config.headers, 'content-type': 'multipart/form-data' };
  }
  try {
    const reply = await (route.reply === fileReply ? requestFile(config) : requestJson(config));
    if (session.isWorkingOffline) useSession.setState({ isWorkingOffline: false });
    return reply as ReplyOf<R>;
  } catch (error) {
    const isCurrentSession = session.token !== null && session.token === useSession.getState().token;
    if (error instanceof ApiError && isCurrentSession && !options.isBackground)
      await handleForegroundError(error);
    throw error;
  }
}
