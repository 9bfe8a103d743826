import type { Sample } from './business';

export async function seedTeam(_sample: Sample): Promise<void> {}
