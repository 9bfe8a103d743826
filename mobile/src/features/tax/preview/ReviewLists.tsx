import type { TaxWarning } from '@hakobicho/domain/contract/tax/preview';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { Section } from '../../../components/Card';
import { MenuGroup } from '../../../components/MenuGroup';
import { Notice } from '../../../components/Notice';
import { getLanguage } from '../../../i18n/defineMessages';
import { t } from '../../../i18n/messages/tax';
import type { PreviewProps } from './TaxSummary';

export function DefaultList({ year, preview: { defaults } }: PreviewProps): ReactNode {
  const { navigate } = useNavigation();
  if (defaults.length === 0) return null;
  return (
    <Section title={t('defaults')}>
      <MenuGroup
        rows={defaults.map(({ question, assumption, effect }) => ({
          icon: 'help-outline',
          label: assumption[getLanguage()],
          hint: effect[getLanguage()],
          onPress: () => navigate('TaxQuestion', { year, question }),
        }))}
      />
    </Section>
  );
}

export function WarningList({ year, preview: { warnings } }: PreviewProps): ReactNode {
  const { navigate } = useNavigation();
  if (warnings.length === 0) return null;

  function getAction(target: TaxWarning['target']): ComponentProps<typeof Notice>['action'] {
    switch (target) {
      case null:
        return undefined;
      case 'assets':
        return { label: t('resolve.assets'), onPress: () => navigate('FixedAssets') };
      case 'balances':
        return { label: t('resolve.balances'), onPress: () => navigate('TaxBalances', { year }) };
      case 'invoices':
        return { label: t('resolve.invoices'), onPress: () => navigate('Invoices') };
      case 'incomes':
        return { label: t('resolve.incomes'), onPress: () => navigate('Incomes') };
      case 'expenses':
        return { label: t('resolve.expenses'), onPress: () => navigate('Expenses') };
      case 'monthEnd':
        return { label: t('resolve.monthEnd'), onPress: () => navigate('MonthEnd', { month: `${year}-12` }) };
      case 'monthlyTotals':
        return { label: t('resolve.monthlyTotals'), onPress: () => navigate('MonthlyTotals', { year }) };
      default:
        return {
          label: t('changeAnswer'),
          onPress: () => navigate('TaxQuestion', { year, question: target }),
        };
    }
  }

  return (
    <Section title={t('warnings')}>
      {warnings.map(({ code, severity, message, target }) => (
        <Notice key={code} tone={severity} message={message[getLanguage()]} action={getAction(target)} />
      ))}
    </Section>
  );
}
