import { SetupError } from './core/settings';
import { startServer } from './server';
import { startPeriodicJobs } from './workers/periodicJobs';

try {
  const { services, port, close } = await startServer(process.env, {}, { preloadsModels: true });
  const stopPeriodicJobs = startPeriodicJobs(services);
  services.log.info(`Listening on ${services.settings.HOST}:${port}`);

  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await stopPeriodicJobs();
  await close();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
