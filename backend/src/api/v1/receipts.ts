import { receiptRoutes } from '@hakobicho/domain/contract/receipts/receipts';
import { getReceiptPhoto } from '../../services/receipts/photos';
import { recognizeReceipt } from '../../services/receipts/recognition';
import { defineEndpoint, type Endpoint } from '../endpoint';

export const receiptEndpoints: Endpoint[] = [
  defineEndpoint(receiptRoutes.recognize, (context, { file }) => recognizeReceipt(context, file)),
  defineEndpoint(receiptRoutes.photo, (context, { params }) => getReceiptPhoto(context, params.id)),
];
