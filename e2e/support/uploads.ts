import { drawReceipt } from '@hakobicho/dev/receipts/drawReceipt';
import type { TemporaryServer } from '@hakobicho/dev/temporaryServer';
import { getToday } from '@hakobicho/domain/dates';
import { expect } from '@playwright/test';
import type { AppDriver } from './appDriver';

/** Presses `buttonName` and answers the picker that it opens. */
export async function chooseFile(
  app: AppDriver,
  buttonName: string,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.pressButton(buttonName)]);
  await chooser.setFiles(file);
}

export function takePhoto(app: AppDriver, buffer: Buffer) {
  return chooseFile(app, 'カメラで撮影', { name: 'receipt.jpg', mimeType: 'image/jpeg', buffer });
}

export function chooseCsv(app: AppDriver, lines: string[]) {
  return chooseFile(app, 'ファイルを選ぶ', {
    name: '一覧.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
}

/** On a busy machine, loading the models can use up the first receipt's deadline. */
export async function warmUpRecognizer({ services }: TemporaryServer) {
  const photo = await drawReceipt([['領収書']]);
  await expect(() => services.receiptRecognizer.recognize(photo, getToday())).toPass();
}
