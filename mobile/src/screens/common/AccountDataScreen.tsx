import { accountRoutes } from '@hakobicho/domain/contract/account';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { callApi } from '../../api/client';
import { useAction } from '../../api/mutations';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MenuGroup } from '../../components/MenuGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/account';
import { getDeviceServices } from '../../services/device';
import { showToast } from '../../store/toast';
import type { ScreenProps } from '../../types/navigation';

export function AccountDataScreen({ navigation }: ScreenProps<'AccountData'>): ReactNode {
  const dataExport = useAction(async () => {
    const { path } = await callApi(accountRoutes.createExportLink, {});
    await Linking.openURL(getDeviceServices().apiUrl + path);
  });
  const signOut = useAction(async () => {
    await callApi(accountRoutes.signOutOtherDevices, {});
    showToast(t('signedOutOthers'));
  });
  return (
    <Screen title={t('title')}>
      <Card>
        <Text variant="heading">{t('exportTitle')}</Text>
        <Text variant="caption">{t('exportHint')}</Text>
        <Button
          label={t('export')}
          icon="download-outline"
          variant="tinted"
          isLoading={dataExport.isPending}
          onPress={dataExport.mutate}
        />
      </Card>
      <Card>
        <Text variant="heading">{t('devicesTitle')}</Text>
        <Text variant="caption">{t('devicesHint')}</Text>
        <Button
          label={t('signOutOthers')}
          icon="phone-portrait-outline"
          variant="tinted"
          isLoading={signOut.isPending}
          onPress={signOut.mutate}
        />
      </Card>
      <MenuGroup
        rows={[
          {
            icon: 'trash-outline',
            tone: 'danger',
            label: t('deleteTitle'),
            onPress: () => navigation.navigate('DeleteAccount'),
          },
        ]}
      />
    </Screen>
  );
}
