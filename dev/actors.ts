import { randomUUID } from 'node:crypto';
import { updateBusiness } from '@hakobicho/backend/repositories/businesses';
import { addMember } from '@hakobicho/backend/repositories/memberships';
import { findOrCreateUser } from '@hakobicho/backend/repositories/users';
import type { Server } from '@hakobicho/backend/server';
import { startSession } from '@hakobicho/backend/services/auth/sessions';
import type { User } from '@hakobicho/domain/contract/auth';
import { type BusinessInput, businessRoutes } from '@hakobicho/domain/contract/businesses';
import type { Plan } from '@hakobicho/domain/plans';
import { type ApiClient, createApiClient } from './apiClient';

/** A signed-in user with an API client. */
export interface UserActor extends ApiClient {
  user: User;
  token: string;
}

/** A member whose requests go to `businessId`. */
export interface Actor extends UserActor {
  businessId: string;
}

type UserOptions = Partial<Pick<User, 'email' | 'displayName'>>;

export const getServerUrl = ({ port }: Pick<Server, 'port'>): string => `http://127.0.0.1:${port}`;

export const generateEmail = (): string => `${randomUUID()}@example.com`;

export async function createUser(server: Server, options: UserOptions = {}): Promise<UserActor> {
  const { email = generateEmail(), displayName = '山田 太郎' } = options;
  const user = await findOrCreateUser(server.services.db, email, displayName);
  const token = await startSession(server.services, user.id);
  return { ...createApiClient(getServerUrl(server), token), user, token };
}

function bindToBusiness(server: Server, { user, token }: UserActor, businessId: string): Actor {
  return { ...createApiClient(getServerUrl(server), token, businessId), user, token, businessId };
}

export async function createOwner(
  server: Server,
  options: UserOptions & { plan?: Plan; business?: Partial<BusinessInput> } = {},
): Promise<Actor> {
  const actor = await createUser(server, options);
  const body = {
    name: 'やまだ軽運送',
    invoiceRegNo: 'T7123456789012',
    address: '東京都品川区東品川1-2-3',
    phone: '03-0000-1234',
    bankInfo: 'みなと中央銀行 品川支店\n普通 1234567 ヤマダ タロウ',
    ...options.business,
  };
  const { id: businessId } = await actor.call(businessRoutes.create, { body });
  await updateBusiness({ db: server.services.db, businessId }, { plan: options.plan ?? 'free' });
  return bindToBusiness(server, actor, businessId);
}

/** Adds a driver to `owner`'s business. An existing `options.email` reuses that user. */
export async function createDriver(
  server: Server,
  { businessId }: Actor,
  options: UserOptions = {},
): Promise<Actor> {
  const actor = await createUser(server, { displayName: '佐藤 健', ...options });
  await addMember({ db: server.services.db, businessId }, { userId: actor.user.id, role: 'driver' });
  return bindToBusiness(server, actor, businessId);
}
