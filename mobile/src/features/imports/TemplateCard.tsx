import { importRoutes } from '@hakobicho/domain/contract/imports/imports';
import { getImportFields, getRequiredFields, type ImportKind } from '@hakobicho/domain/imports/fields';
import type { ReactNode } from 'react';
import { callApi } from '../../api/client';
import { useAction } from '../../api/mutations';
import { Badge } from '../../components/Badge';
import { Box, Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/imports';
import { getDeviceServices } from '../../services/device';

/** Lists the columns of `kind`, and shares an empty file that has them. */
export function TemplateCard({ kind }: { kind: ImportKind }): ReactNode {
  const sharing = useAction(async () =>
    getDeviceServices().files.shareFile(await callApi(importRoutes.template, { query: { kind } })),
  );
  const requiredFields = getRequiredFields(kind);
  const optionalFields = getImportFields(kind).filter((field) => !requiredFields.includes(field));
  const groups = [
    { title: t('requiredColumns'), tone: 'accent', fields: requiredFields },
    { title: t('optionalColumns'), tone: 'muted', fields: optionalFields },
  ] as const;
  return (
    <Card>
      {groups.map(({ title, tone, fields }) => (
        <Box key={tone} className="gap-1.5">
          <Text variant="label">{title}</Text>
          <Row className="flex-wrap gap-1.5">
            {fields.map((field) => (
              <Badge key={field} tone={tone} label={t(`field.${field}`)} />
            ))}
          </Row>
        </Box>
      ))}
      <Button
        label={t('template')}
        icon="download-outline"
        variant="secondary"
        isLoading={sharing.isPending}
        onPress={sharing.mutate}
      />
    </Card>
  );
}
