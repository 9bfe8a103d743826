import { downloadSpeechModel } from '../adapters/speech/modelDownload';
import { SetupError } from '../core/settings';

try {
  await downloadSpeechModel(process.env, console.log);
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
