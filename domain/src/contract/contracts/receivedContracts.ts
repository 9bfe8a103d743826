import { z } from 'zod';
import { text } from '../fields';
import { pageQuery, pageSchema } from '../records';
import { fileReply } from '../route';
import { contractSummary, sharedContract, signatureInput } from './contracts';

export const MAX_DECLINE_REASON_LENGTH = 500;
export const declineInput = z.object({ reason: text(MAX_DECLINE_REASON_LENGTH) });

const LIST_PATH = '/received-contracts';
const ITEM_PATH = `${LIST_PATH}/:id`;
const action = { method: 'POST', access: 'user', reply: sharedContract } as const;

/** Contracts sent to the user's address. `id` is the contract's public id, not the sender's record id. */
export const receivedContractRoutes = {
  list: {
    method: 'GET',
    path: LIST_PATH,
    access: 'user',
    query: pageQuery,
    reply: pageSchema(contractSummary),
  },
  get: { method: 'GET', path: ITEM_PATH, access: 'user', reply: sharedContract },
  sign: { ...action, path: `${ITEM_PATH}/sign`, body: signatureInput },
  decline: { ...action, path: `${ITEM_PATH}/decline`, body: declineInput },
  pdf: { method: 'GET', path: `${ITEM_PATH}/pdf`, access: 'user', reply: fileReply },
} as const;
