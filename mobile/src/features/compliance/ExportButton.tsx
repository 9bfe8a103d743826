import type { AuditType } from '@hakobicho/domain/contract/safety/auditExports';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { t } from '../../i18n/messages/safety';

export function ExportButton({ type }: { type: AuditType }): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      label={t('export')}
      icon="document-text-outline"
      variant="tinted"
      onPress={() => navigation.navigate('AuditExport', { type })}
    />
  );
}
