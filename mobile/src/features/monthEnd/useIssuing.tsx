import {
  type ClosingDraft,
  closingRoutes,
  MAX_ISSUED_DOCUMENTS,
} from '@hakobicho/domain/contract/monthEnd/closing';
import { formatPeriod } from '@hakobicho/domain/dates';
import { formatYen } from '@hakobicho/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { mutateApi, useAction } from '../../api/mutations';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { Notice } from '../../components/Notice';
import { SelectableList, type SelectableRow, useSelection } from '../../components/SelectableList';
import { t } from '../../i18n/messages/monthEnd';
import { requestConfirmation } from '../../store/confirmation';
import { showToast } from '../../store/toast';
import type { ClosingStep } from './useDrafting';

const SCREEN_NAMES = {
  invoice: 'InvoiceDetail',
  income: 'IncomeForm',
  statement: 'StatementDetail',
} as const;

export function useIssuing(drafts: ClosingDraft[]): ClosingStep {
  const navigation = useNavigation();
  const selection = useSelection();
  const [shouldMail, setShouldMail] = useState(true);

  const toRow = ({
    id,
    documentType,
    name,
    period,
    total,
    isReady,
    warnings,
  }: ClosingDraft): SelectableRow => ({
    id,
    title: name,
    caption: `${t(`type.${documentType}`)}・${formatPeriod(period)}`,
    value: formatYen(total),
    warnings: warnings.map((warning) => t(`warning.${warning}`)),
    isSelectedByDefault: true,
    isDisabled: !isReady,
    onOpen: () => navigation.navigate(SCREEN_NAMES[documentType], { id }),
  });
  const documents = drafts
    .filter((draft) => selection.isSelected(toRow(draft)))
    .slice(0, MAX_ISSUED_DOCUMENTS);
  const mailCount = documents.filter(({ isMailable }) => isMailable).length;

  const issuing = useAction(async () => {
    const result = await mutateApi(closingRoutes.issue, { body: { documents, shouldMail } });
    showToast(t('issued'));
    return result;
  });

  function confirmIssue(): void {
    requestConfirmation({
      title: t('issueTitle'),
      message:
        shouldMail && mailCount > 0
          ? `${t('issueMessage')}\n${t('mailMessage', { mailCount })}`
          : t('issueMessage'),
      confirmLabel: t('issueConfirm'),
      onConfirm: () => issuing.mutate(),
    });
  }

  return {
    content: (
      <>
        {issuing.data?.failedMails.map(({ id, clientName }) => (
          <Notice
            key={id}
            tone="danger"
            message={t('mailFailed', { name: clientName })}
            action={{ label: t('mailAgain'), onPress: () => navigation.navigate('InvoiceMail', { id }) }}
          />
        ))}
        {drafts.length > 0 && (
          <Section title={t('drafts')}>
            <SelectableList rows={drafts.map(toRow)} selection={selection} />
          </Section>
        )}
        {mailCount > 0 && (
          <Checkbox
            label={t('shouldMail', { mailCount })}
            hint={t('shouldMailHint')}
            isChecked={shouldMail}
            onChange={setShouldMail}
          />
        )}
      </>
    ),
    button: drafts.length > 0 && (
      <Button
        label={t('issue', { selectedCount: documents.length })}
        disabled={documents.length === 0}
        isLoading={issuing.isPending}
        onPress={confirmIssue}
      />
    ),
  };
}
