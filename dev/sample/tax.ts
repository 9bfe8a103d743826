import type { Sample } from './business';

export async function seedTax(_sample: Sample): Promise<void> {}
