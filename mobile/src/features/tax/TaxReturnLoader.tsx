import type { TaxAnswers } from '@hakobicho/domain/contract/tax/answers';
import { type TaxReturn, taxRoutes } from '@hakobicho/domain/contract/tax/returns';
import type { ReactNode } from 'react';
import { mutateApi } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { FormLoader } from '../../components/form/RecordLoader';

export interface TaxFormProps {
  taxReturn: TaxReturn;
}

export function saveAnswers({ year }: TaxReturn, answers: TaxAnswers): Promise<TaxAnswers> {
  return mutateApi(taxRoutes.saveAnswers, { params: { year: String(year) }, body: answers });
}

interface Props {
  title: string;
  year: string;
  children: (taxReturn: TaxReturn) => ReactNode;
}

export function TaxReturnLoader({ title, year, children }: Props): ReactNode {
  return (
    <FormLoader key={year} title={title} query={useApiQuery(taxRoutes.get, { params: { year } })}>
      {children}
    </FormLoader>
  );
}
