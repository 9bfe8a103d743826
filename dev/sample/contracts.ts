import type { Sample } from './business';

export async function seedContracts(_sample: Sample): Promise<void> {}
