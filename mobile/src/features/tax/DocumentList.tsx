import { type TaxFile, taxRoutes } from '@hakobicho/domain/contract/tax/returns';
import { FILING_CALENDAR } from '@hakobicho/domain/tax/years';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { callApi } from '../../api/client';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { formatInstant } from '../../i18n/format';
import { t } from '../../i18n/messages/tax';
import { useFeatureGate } from '../billing/useFeatureGate';
import { FileCard } from './FileCard';
import { ReturnNotices } from './ReturnNotices';
import type { TaxFormProps } from './TaxReturnLoader';
import { TextListCard } from './TextListCard';

const isEtaxFile = ({ kind }: TaxFile): boolean => kind.endsWith('_xtx');

function TaxFileCard({ year, file }: { year: string; file: TaxFile }): ReactNode {
  const navigation = useNavigation();
  const action = {
    label: t('openBoxSheet'),
    onPress: () => navigation.navigate('TaxForm', { year, kind: 'income_return' }),
  };
  return (
    <FileCard
      title={t(`file.${file.kind}`)}
      subtitle={file.name}
      isPdf={!isEtaxFile(file)}
      fetchFile={() => callApi(taxRoutes.file, { params: { year, id: file.id } })}
    >
      {file.isSchemaUnverified && <Notice tone="caution" message={t('schemaUnverified')} action={action} />}
    </FileCard>
  );
}

/** One revision of a year's files, the newest unless the user picks another. */
export function DocumentList({ taxReturn }: TaxFormProps): ReactNode {
  const navigation = useNavigation();
  const { runIfAvailable } = useFeatureGate('tax_filing');
  const [revisionIndex, setRevisionIndex] = useState(0);
  const year = String(taxReturn.year);
  // Every revision has exactly one income tax return.
  const revisions = taxReturn.files.filter(({ kind }) => kind === 'income_return');
  const selected = revisions[revisionIndex];
  const files = taxReturn.files.filter(({ revision }) => revision === selected?.revision);
  const etaxFiles = files.filter(isEtaxFile);
  const hasEtaxFiles = etaxFiles.length > 0;
  const canGenerateEtax = revisionIndex === 0 && !FILING_CALENDAR[taxReturn.year].isEstimate;
  const revisionOptions = revisions.map(({ createdAt }, value) => ({
    value,
    label: value === 0 ? t('latest') : formatInstant(createdAt),
  }));
  const renderFile = (file: TaxFile): ReactNode => <TaxFileCard key={file.id} year={year} file={file} />;
  return (
    <>
      {revisions.length > 1 && (
        <Chips options={revisionOptions} value={revisionIndex} onChange={setRevisionIndex} />
      )}
      {revisionIndex === 0 ? (
        <ReturnNotices taxReturn={taxReturn} />
      ) : (
        <Notice tone="info" message={t('earlierRevision')} />
      )}
      {selected && (
        <Text variant="caption">{t('generatedAt', { time: formatInstant(selected.createdAt) })}</Text>
      )}
      {files.filter((file) => !isEtaxFile(file)).map(renderFile)}
      {(hasEtaxFiles || canGenerateEtax) && (
        <Section title={t('etax')}>
          {etaxFiles.map(renderFile)}
          {hasEtaxFiles ? (
            <TextListCard title={t('etaxStepsTitle')} text={t('etaxSteps')} isNumbered />
          ) : (
            <Text variant="caption">{t('etaxIntro')}</Text>
          )}
          {canGenerateEtax && (
            <Button
              label={t(hasEtaxFiles ? 'editFiler' : 'generateEtax')}
              variant={hasEtaxFiles ? 'text' : 'primary'}
              onPress={() => runIfAvailable(() => navigation.navigate('TaxFiler', { year }))}
            />
          )}
        </Section>
      )}
    </>
  );
}
