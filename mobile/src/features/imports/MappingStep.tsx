import { getImportFields, getRequiredFields, type ImportKind } from '@hakobicho/domain/imports/fields';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SelectField } from '../../components/form/SelectField';
import { useFormSubmit } from '../../components/form/useFormSubmit';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n/messages/imports';
import { formatExamples, getColumnOptions } from './columns';
import type { InspectedFile } from './FileStep';
import { getImportTitle } from './kinds';
import { fetchPreview, type Preview } from './PreviewStep';
import { SheetCard } from './SheetCard';
import { StepIndicator } from './StepIndicator';

type SelectedColumns = Record<string, number | null | undefined>;

interface Props {
  source: InspectedFile;
  onInspected: (source: InspectedFile) => void;
  onPreviewed: (preview: Preview) => void;
}

function buildSchema(kind: ImportKind): z.ZodType<SelectedColumns, SelectedColumns> {
  const requiredColumns = getRequiredFields(kind).map(
    (field) => [field, z.number('import_column_needed')] as const,
  );
  return z.object(Object.fromEntries(requiredColumns)).catchall(z.number().nullish());
}

export function MappingStep({ source, onInspected, onPreviewed }: Props): ReactNode {
  const { kind, layout } = source;
  const form = useSchemaForm(buildSchema(kind), layout.mapping);
  const selectedColumns = useWatch({ control: form.control });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (columns) => {
    const mapping = Object.fromEntries(
      Object.entries(columns).filter((entry): entry is [string, number] => typeof entry[1] === 'number'),
    );
    onPreviewed(await fetchPreview({ ...source, layout: { ...layout, mapping } }, false));
  });
  const columnOptions = getColumnOptions(layout);
  const footer = (
    <>
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <Button label={t('preview')} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
  return (
    <Screen title={getImportTitle(kind)} footer={footer}>
      <StepIndicator currentStep="columns" />
      <SheetCard source={source} onInspected={onInspected} />
      <Card>
        {getImportFields(kind).map((field) => {
          const isRequired = getRequiredFields(kind).includes(field);
          return (
            <SelectField
              key={field}
              control={form.control}
              name={field}
              label={t(`field.${field}`)}
              isRequired={isRequired}
              hint={formatExamples(layout, selectedColumns[field])}
              options={
                isRequired ? columnOptions : [{ value: null, label: t('skipColumn') }, ...columnOptions]
              }
            />
          );
        })}
      </Card>
    </Screen>
  );
}
