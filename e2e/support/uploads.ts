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
