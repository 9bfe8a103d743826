import type { ReactNode } from 'react';
import { LegalDocument } from '../../features/account/LegalDocument';
import { t, TERMS_SECTIONS } from '../../i18n/messages/terms';

export function TermsScreen(): ReactNode {
  return <LegalDocument sections={TERMS_SECTIONS} translate={t} />;
}
