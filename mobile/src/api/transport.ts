import { type Envelope, ERROR_STATUS } from '@hakobicho/domain/contract/errors';
import type { FileReply } from '@hakobicho/domain/contract/route';
import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { checkIsOnline } from '../services/connectivity';
import { ApiError } from './errors';

const IDLE_TIMEOUT_MS = 15_000;

export const httpClient = axios.create({
  validateStatus: null,
  transitional: { clarifyTimeoutError: true },
});

/**
 * Aborts after `IDLE_TIMEOUT_MS` without progress. axios's `timeout` is not used, because Android reports it
 * as a plain network error and applies it to the whole transfer of a file.
 */
async function sendRequest<Data>(config: AxiosRequestConfig): Promise<AxiosResponse<Data>> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
  }

  restartTimer();
  try {
    return await httpClient.request<Data>({
      ...config,
      signal: controller.signal,
      onUploadProgress: restartTimer,
      // A listener makes React Native decode a text response in chunks, so only files get one.
      onDownloadProgress: config.responseType === 'arraybuffer' ? restartTimer : undefined,
    });
  } catch (error) {
    const isTimeout = controller.signal.aborted || (error as AxiosError).code === 'ETIMEDOUT';
    if (!onlineManager.isOnline() || !(await checkIsOnline())) throw new ApiError('offline');
    throw new ApiError(isTimeout ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
  }
}

const getContentType = (response: AxiosResponse): string => String(response.headers['content-type']);

function parseEnvelope<Data>(response: AxiosResponse, text: string): Data {
  // A non-JSON response comes from a proxy or a captive portal, not from the API.
  if (!getContentType(response).startsWith('application/json')) throw new ApiError('unreachable');
  const envelope = JSON.parse(text) as Envelope<Data>;
  if (envelope.success) return envelope.data;
  const { code, details } = envelope.error;
  throw new ApiError(code in ERROR_STATUS ? code : 'internal', details);
}

export async function requestJson<Data>(config: AxiosRequestConfig): Promise<Data> {
  const response = await sendRequest<string>({ ...config, responseType: 'text' });
  return parseEnvelope(response, response.data);
}

export async function requestFile(config: AxiosRequestConfig): Promise<FileReply> {
  const response = await sendRequest<ArrayBuffer>({ ...config, responseType: 'arraybuffer' });
  const encodedName = response.headers['x-file-name'] as string | undefined;
  if (!encodedName) return parseEnvelope<never>(response, new TextDecoder().decode(response.data));
  return {
    name: decodeURIComponent(encodedName),
    contentType: getContentType(response),
    bytes: new Uint8Array(response.data),
  };
}
