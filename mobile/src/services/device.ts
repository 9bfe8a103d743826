import type { FileReply } from '@hakobicho/domain/contract/route';
import type { BillingService } from './billing';
import type { PushService } from './push';

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** A file on the device, from a picker, the camera or the recorder. */
export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

export interface FileService {
  viewFile(file: FileReply): Promise<void>;
  shareFile(file: FileReply): Promise<void>;
  printFile(file: FileReply): Promise<void>;
  printHtml(html: string): Promise<void>;
  readFile(uri: string): Promise<Uint8Array>;
  /** Builds a multipart body whose field `file` holds the file. */
  createUploadBody(file: LocalFile): Promise<FormData>;
}

/** Platform dependencies, injected by the entry point. */
export interface DeviceServices {
  apiUrl: string;
  tokens: TokenStorage;
  files: FileService;
  billing: BillingService;
  push: PushService;
}

let deviceServices: DeviceServices | undefined;

export function setDeviceServices(services: DeviceServices): void {
  deviceServices = services;
}

export function getDeviceServices(): DeviceServices {
  if (!deviceServices) throw new Error('getDeviceServices was called before setDeviceServices');
  return deviceServices;
}
