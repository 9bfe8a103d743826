import { createValidationError } from '../../core/errors';

/** Recruitment for crime or for unregistered carriers, and threats. 荷受け and 引き受け are ordinary words. */
const PROHIBITED_PHRASES =
  /闇バイト|裏バイト|(?<!荷|引き?)受け子|白ナンバー(?:でも)?(?:可|ok|歓迎)|名義貸します|死ね|殺すぞ/i;

/** Reports `job_prohibited_phrase` on each of `fields` that contains a prohibited phrase. */
export function assertAcceptableText(fields: Record<string, string>): void {
  const problems = Object.entries(fields)
    .filter(([, text]) => PROHIBITED_PHRASES.test(text.normalize('NFKC').replace(/\s/g, '')))
    .map(([field]) => ({ field, problem: 'job_prohibited_phrase' }));
  if (problems.length > 0) throw createValidationError(problems);
}
