import type { AppDriver } from './appDriver';

export async function sendChatRequest(app: AppDriver, text: string) {
  await app.getField('メッセージ').fill(text);
  await app.pressButton('送信');
}
