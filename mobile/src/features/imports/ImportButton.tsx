import type { ImportKind } from '@hakobicho/domain/imports/fields';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { t } from '../../i18n/messages/imports';

/** Opens the import of `kind` from its list. */
export function ImportButton({ kind }: { kind: ImportKind }): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      label={t('title')}
      icon="cloud-upload-outline"
      variant="text"
      onPress={() => navigation.navigate('Import', { kind })}
    />
  );
}
