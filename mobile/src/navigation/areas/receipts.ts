import { ReceiptCaptureScreen } from '../../screens/admin/ReceiptCaptureScreen';
import type { Area } from '../area';

declare module '../../types/navigation' {
  interface ScreenParams {
    ReceiptCapture: undefined;
  }
}

export const receiptsArea: Area = {
  screens: {
    ReceiptCapture: { component: ReceiptCaptureScreen, path: 'receipt-capture', audience: 'admin' },
  },
};
