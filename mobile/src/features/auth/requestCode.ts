import { authRoutes } from '@hakobicho/domain/contract/auth';
import { callApi } from '../../api/client';
import { getLanguage } from '../../i18n/defineMessages';

/** Registers when `displayName` is given. */
export async function requestCode({
  email,
  displayName,
}: {
  email: string;
  displayName?: string;
}): Promise<void> {
  const body = { email, language: getLanguage() };
  if (displayName) await callApi(authRoutes.register, { body: { ...body, displayName } });
  else await callApi(authRoutes.requestCode, { body });
}
