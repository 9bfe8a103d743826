import { type ImportLayout, importRoutes } from '@hakobicho/domain/contract/imports/imports';
import { formatNumber } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { callApi } from '../../api/client';
import { useAction } from '../../api/mutations';
import { Box, Row } from '../../components/Box';
import { Card } from '../../components/Card';
import { SelectField } from '../../components/form/SelectField';
import { IconTile } from '../../components/Icon';
import { Spinner } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/imports';
import type { InspectedFile } from './FileStep';

type Selection = Partial<Pick<ImportLayout, 'sheetIndex' | 'headerRow'>>;

interface Props {
  source: InspectedFile;
  onInspected: (source: InspectedFile) => void;
}

/** Names the file. Choosing another sheet or header row asks the API for a new suggestion. */
export function SheetCard({ source: { kind, file, layout }, onInspected }: Props): ReactNode {
  const { sheetNames, sheetIndex, headerRow, firstRows, rowCount } = layout;
  const { control, reset } = useForm({ defaultValues: { sheetIndex, headerRow } });
  const inspection = useAction((selection: Selection) =>
    callApi(importRoutes.inspect, { file, query: { kind, ...selection } }),
  );

  function inspectSelection(selection: Selection): void {
    inspection.mutate(selection, {
      onSuccess: (newLayout) => onInspected({ kind, file, layout: newLayout }),
      onError: () => reset(),
    });
  }

  const rowOptions = firstRows.map(({ rowNumber, cells }) => ({
    value: rowNumber,
    label: `${t('row', { rowNumber })}: ${cells.filter(Boolean).slice(0, 3).join('・')}`,
  }));
  return (
    <Card>
      <Row>
        <IconTile name="grid-outline" tone="success" />
        <Box className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {file.name}
          </Text>
          <Text variant="caption">{t('rowCount', { rowCount: formatNumber(rowCount) })}</Text>
        </Box>
        {inspection.isPending && <Spinner />}
      </Row>
      {sheetNames.length > 1 && (
        <SelectField
          control={control}
          name="sheetIndex"
          label={t('sheet')}
          options={sheetNames.map((label, value) => ({ value, label }))}
          onSelect={(value) => inspectSelection({ sheetIndex: value })}
        />
      )}
      <SelectField
        control={control}
        name="headerRow"
        label={t('headerRow')}
        options={[{ value: 0, label: t('noHeader') }, ...rowOptions]}
        onSelect={(value) => inspectSelection({ sheetIndex, headerRow: value })}
      />
    </Card>
  );
}
