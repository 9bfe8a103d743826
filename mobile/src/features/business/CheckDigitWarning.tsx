import { hasValidCheckDigit, registrationNumber } from '@hakobicho/domain/invoicing/registrationNumber';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n/messages/business';

export function CheckDigitWarning({ input }: { input: unknown }): ReactNode {
  const { data: number } = registrationNumber.safeParse(input);
  if (!number || hasValidCheckDigit(number)) return null;
  return <Notice tone="caution" message={t('checkDigitWarning')} />;
}
