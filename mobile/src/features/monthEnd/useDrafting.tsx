import {
  type ClosingOverview,
  closingRoutes,
  type OpenWork,
} from '@hakobicho/domain/contract/monthEnd/closing';
import { formatPeriod } from '@hakobicho/domain/dates';
import { formatYen } from '@hakobicho/domain/money';
import { type ReactNode, useState } from 'react';
import { mutateApi, useAction } from '../../api/mutations';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { SelectableList, type SelectableRow, useSelection } from '../../components/SelectableList';
import { t } from '../../i18n/messages/monthEnd';
import { showToast } from '../../store/toast';

/** One step of month-end: its part of the page and its button for the footer. */
export interface ClosingStep {
  content: ReactNode;
  button: ReactNode;
}

function toRow({ partyId, name, period, isClosed, recordCount, total, warnings }: OpenWork): SelectableRow {
  const details = [formatPeriod(period), t('recordCount', { recordCount }), !isClosed && t('beforeClosing')];
  return {
    id: partyId,
    title: name,
    caption: details.filter(Boolean).join('・'),
    value: formatYen(total),
    warnings: warnings.map((warning) => t(`warning.${warning}`)),
    isSelectedByDefault: isClosed && !warnings.includes('overlap') && !warnings.includes('zero_rate'),
  };
}

export function useDrafting({ month, clients, drivers, drafts }: ClosingOverview): ClosingStep {
  const selection = useSelection();
  const [isDatedAtClosing, setIsDatedAtClosing] = useState(false);
  const sections = [
    { title: t('unbilled'), rows: clients.map(toRow) },
    { title: t('unpaid'), rows: drivers.map(toRow) },
  ].filter(({ rows }) => rows.length > 0);
  const partyIds = sections.flatMap(({ rows }) => rows.filter(selection.isSelected).map(({ id }) => id));
  const drafting = useAction(async () => {
    await mutateApi(closingRoutes.draft, { body: { month, partyIds, isDatedAtClosing } });
    showToast(t('drafted'));
  });

  if (sections.length === 0) return { content: null, button: null };
  return {
    content: (
      <>
        {sections.map(({ title, rows }) => (
          <Section key={title} title={title}>
            <SelectableList rows={rows} selection={selection} />
          </Section>
        ))}
        <Checkbox
          label={t('datedAtClosing')}
          hint={t('datedAtClosingHint')}
          isChecked={isDatedAtClosing}
          onChange={setIsDatedAtClosing}
        />
      </>
    ),
    button: (
      <Button
        label={t('draft', { selectedCount: partyIds.length })}
        variant={drafts.length > 0 ? 'tinted' : 'primary'}
        disabled={partyIds.length === 0}
        isLoading={drafting.isPending}
        onPress={drafting.mutate}
      />
    ),
  };
}
