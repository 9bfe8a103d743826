import type { Sample } from './business';

export async function seedBilling(_sample: Sample): Promise<void> {}
