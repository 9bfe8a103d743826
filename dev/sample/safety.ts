import type { Sample } from './business';

export async function seedSafety(_sample: Sample): Promise<void> {}
