import type { Server } from '@hakobicho/backend/server';
import { type Sample, seedBusinesses } from './business';
import { seedBilling } from './billing';
import { seedContracts } from './contracts';
import { seedJobs } from './jobs';
import { seedMonthEnd } from './monthEnd';
import { seedNotifications } from './notifications';
import { seedSafety } from './safety';
import { seedTax } from './tax';
import { seedTeam } from './team';
import { seedMoney } from './money';

export async function seedSampleData(server: Server): Promise<Sample> {
  const sample = await seedBusinesses(server);
  await seedMoney(sample);
  await seedBilling(sample);
  await seedTeam(sample);
  await seedSafety(sample);
  await seedMonthEnd(sample);
  await seedTax(sample);
  await seedContracts(sample);
  await seedJobs(sample);
  await seedNotifications(sample);
  return sample;
}
