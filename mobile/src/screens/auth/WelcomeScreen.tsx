import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WelcomeScene } from '../../components/art/WelcomeScene';
import { Box, Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Text } from '../../components/Text';
import { WelcomeActions } from '../../features/auth/WelcomeActions';
import { t } from '../../i18n/messages/auth';
import { tCommon } from '../../i18n/messages/common';
import { t as tSettings } from '../../i18n/messages/settings';

const BENEFITS = [
  { labelKey: 'benefitSafety', icon: 'shield-checkmark-outline', tone: 'success' },
  { labelKey: 'benefitInvoices', icon: 'document-text-outline', tone: 'accent' },
  { labelKey: 'benefitTax', icon: 'calculator-outline', tone: 'info' },
] as const;

export function WelcomeScreen(): ReactNode {
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return (
    <Box className="flex-1 bg-page" style={{ paddingBottom: insets.bottom }}>
      <ScrollView bounces={false}>
        <WelcomeScene height={height * 0.3} />
        <Box className="w-full max-w-120 items-center gap-1 self-center px-6 pt-7">
          <Text variant="label" className="text-accent">
            {t('audience')}
          </Text>
          <Text role="heading" className="text-[42px] font-bold leading-[58px]">
            {tCommon('appName')}
          </Text>
          <Text className="text-center text-muted">{t('tagline')}</Text>
          <Row className="mb-1 mt-5 items-stretch gap-2 self-stretch">
            {BENEFITS.map(({ labelKey, icon, tone }) => (
              <Card key={labelKey} className="flex-1 items-center gap-2 px-1">
                <IconTile name={icon} tone={tone} />
                <Text className="text-center text-sm font-bold">{t(labelKey)}</Text>
              </Card>
            ))}
          </Row>
          <Button
            variant="text"
            icon="language-outline"
            label={tSettings('language')}
            onPress={() => navigation.navigate('Settings')}
          />
        </Box>
      </ScrollView>
      <Box className="w-full max-w-120 gap-3 self-center px-6 pb-6 pt-2">
        <WelcomeActions />
      </Box>
    </Box>
  );
}
