import type { ReactNode } from 'react';
import { useAction } from '../../api/mutations';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n/messages/business';

export function ArchivedNotice({ restoreRecord }: { restoreRecord: () => Promise<unknown> }): ReactNode {
  const restoration = useAction(restoreRecord);
  if (restoration.isSuccess) return null;
  return (
    <Notice
      tone="info"
      message={t('archivedNotice')}
      action={{ label: t('restore'), onPress: restoration.mutate }}
    />
  );
}
