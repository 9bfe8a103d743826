import type { Sample } from './business';

export async function seedMonthEnd(_sample: Sample): Promise<void> {}
