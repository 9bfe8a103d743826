import type { Sample } from './business';

export async function seedNotifications(_sample: Sample): Promise<void> {}
