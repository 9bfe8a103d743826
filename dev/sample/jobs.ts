import type { Sample } from './business';

export async function seedJobs(_sample: Sample): Promise<void> {}
