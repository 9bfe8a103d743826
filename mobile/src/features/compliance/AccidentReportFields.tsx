import { ACCIDENT_TRIGGERS, accidentInput } from '@hakobicho/domain/contract/safety/accidents';
import { getReportDeadlines } from '@hakobicho/domain/safety/accidentReports';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Box } from '../../components/Box';
import { Card, Section } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/Field';
import { InstantField } from '../../components/form/InstantField';
import { TextField } from '../../components/form/TextField';
import type { SchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { formatDay, formatInstant } from '../../i18n/format';
import { t } from '../../i18n/messages/accidents';

const severityInput = accidentInput.pick({
  occurredAt: true,
  deathCount: true,
  seriousInjuryCount: true,
  minorInjuryCount: true,
  triggers: true,
});

/** Derives the required reports and their deadlines from the severity. */
export function AccidentReportFields({
  control,
}: Pick<SchemaForm<typeof accidentInput>, 'control'>): ReactNode {
  const { field } = useController({ control, name: 'triggers' });
  const triggers = field.value ?? [];
  const values = useWatch({ control });
  const severity = severityInput.safeParse(values).data;
  const { flashDueAt, reportDueOn } = severity ? getReportDeadlines(severity) : {};
  return (
    <Section title={t('reporting')}>
      <Card>
        <FieldRow>
          {(['deathCount', 'seriousInjuryCount', 'minorInjuryCount'] as const).map((name) => (
            <TextField
              key={name}
              control={control}
              name={name}
              label={t(name)}
              placeholder="0"
              keyboard="integer"
              className="flex-1"
            />
          ))}
        </FieldRow>
        <Box>
          {ACCIDENT_TRIGGERS.map((trigger) => (
            <Checkbox
              key={trigger}
              label={t(`trigger.${trigger}`)}
              isChecked={triggers.includes(trigger)}
              onChange={(isChecked) =>
                field.onChange(
                  isChecked ? [...triggers, trigger] : triggers.filter((other) => other !== trigger),
                )
              }
            />
          ))}
        </Box>
        {flashDueAt && (
          <Notice
            tone={values.flashReportedAt ? 'info' : 'danger'}
            message={t('flashDue', { time: formatInstant(flashDueAt) })}
          />
        )}
        {Boolean(flashDueAt ?? values.flashReportedAt) && (
          <InstantField
            control={control}
            name="flashReportedAt"
            dayLabel={t('flashDay')}
            label={t('flashTime')}
          />
        )}
        {reportDueOn && (
          <Notice
            tone={values.reportedOn ? 'info' : 'caution'}
            message={t('reportDue', { day: formatDay(reportDueOn) })}
          />
        )}
        {Boolean(reportDueOn ?? values.reportedOn) && (
          <DateField control={control} name="reportedOn" label={t('reportedOn')} />
        )}
      </Card>
    </Section>
  );
}
