import type { FileReply } from '@hakobicho/domain/contract/route';
import type { Honorific } from '@hakobicho/domain/invoicing/honorific';
import { buildPaymentReceiptDocument } from '@hakobicho/domain/invoicing/paymentReceiptDocument';
import { toPdfFile } from '../../adapters/pdf';
import type { BusinessContext } from '../../core/context';
import { AppError } from '../../core/errors';
import { withBusinessLock } from '../../database/scope';
import { getBusiness } from '../../repositories/businesses';
import { invoiceRepository } from '../../repositories/invoices';
import { paymentRepository } from '../../repositories/payments';
import { invoiceService } from './invoices';
import { getInvoicePayment } from './payments';

export async function getInvoicePdf(context: BusinessContext, id: string): Promise<FileReply> {
  const { number, pdfPath } = await invoiceRepository.get(context, id);
  if (!pdfPath) throw new AppError('wrong_state', `Invoice ${id} has status draft and no PDF`);
  return toPdfFile(`請求書_${number}`, await context.files.read(pdfPath));
}

/** A repeat returns the stored 領収書. A different `honorific` renders a new one, marked as reissued. */
export function getPaymentReceiptPdf(
  outerContext: BusinessContext,
  invoiceId: string,
  paymentId: string,
  requestedHonorific?: Honorific,
): Promise<FileReply> {
  return withBusinessLock(outerContext, async (context) => {
    const invoice = await invoiceService.get(context, invoiceId);
    const payment = await getInvoicePayment(context, invoiceId, paymentId);
    if (payment.reversedAt || payment.amount === 0)
      throw new AppError('wrong_state', `Payment ${paymentId} is reversed or has amount 0`);

    const name = `領収書_${invoice.number}_${payment.date}`;
    const honorific = requestedHonorific ?? payment.receiptHonorific ?? invoice.honorific;
    if (payment.receiptPath && payment.receiptHonorific === honorific) {
      return toPdfFile(name, await context.files.read(payment.receiptPath));
    }
    const issuer = await getBusiness(context);
    const isReissue = payment.receiptPath !== null;
    const bytes = await context.pdf.render(
      buildPaymentReceiptDocument({ invoice, payment, issuer, honorific, isReissue }),
    );
    const receiptPath = await context.files.save(context.businessId, bytes, 'pdf');
    await paymentRepository.update(context, paymentId, { receiptPath, receiptHonorific: honorific });
    return toPdfFile(name, bytes);
  });
}
