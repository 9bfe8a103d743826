import type { FastifyInstance } from 'fastify';
import type { Services } from '../../core/context';

export async function registerInvitationPages(_app: FastifyInstance, _services: Services): Promise<void> {}
