import type { Server } from '@hakobicho/backend/server';
import { type Sample, seedBusinesses } from './business';
import { seedMoney } from './money';

export async function seedSampleData(server: Server): Promise<Sample> {
  const sample = await seedBusinesses(server);
  await seedMoney(sample);
  return sample;
}
