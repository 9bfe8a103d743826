import type { ReactNode } from 'react';
import { LegalDocument } from '../../features/account/LegalDocument';
import { PRIVACY_SECTIONS, t } from '../../i18n/messages/privacy';

export function PrivacyScreen(): ReactNode {
  return <LegalDocument sections={PRIVACY_SECTIONS} translate={t} />;
}
