import { z } from 'zod';
import { BUSINESS_PATH } from '../route';

export const MAX_RECORDING_SECONDS = 60;

const speech = { path: `${BUSINESS_PATH}/assistant/speech`, access: 'admin' } as const;

export const speechRoutes = {
  status: { ...speech, method: 'GET', reply: z.object({ isAvailable: z.boolean() }) },
  transcribe: {
    ...speech,
    method: 'POST',
    upload: true,
    maxBytes: 10 * 1024 * 1024,
    reply: z.object({ text: z.string() }),
  },
} as const;
