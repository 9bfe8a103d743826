import { type Invoice, invoiceRoutes } from '@hakobicho/domain/contract/invoices';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../api/queries';

export const useInvoice = (id: string): UseQueryResult<Invoice> =>
  useApiQuery(invoiceRoutes.get, { params: { id } });
