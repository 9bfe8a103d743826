import { createOwner } from '@hakobicho/dev/actors';
import { sendChatRequest } from '../support/chat';
import { expect, test } from '../support/fixtures';

const transcriber = {
  hasModel: true,
  recordings: [],
  isAvailable: () => transcriber.hasModel,
  async transcribe(audio) {
    transcriber.recordings.push(audio);
    return '駐車場代800円を登録して';
  },
  close: async () => undefined,
};

test.use({ serverOptions: { overrides: { transcriber } } });

test.beforeEach(async ({ app, server }) => {
  Object.assign(transcriber, { hasModel: true, recordings: [] });
  await app.openAs(await createOwner(server, { plan: 'personal' }), '/assistant');
});

test('a recording becomes a transcript that can be corrected before it is sent', async ({ app }) => {
  await app.pressButton('音声で入力');
  await app.getText(/^0:0[1-9]$/).waitFor();
  await app.pressButton('録音を終える');

  await expect(app.getField('メッセージ')).toHaveValue('駐車場代800円を登録して');
  expect(transcriber.recordings[0].length).toBeGreaterThan(500);
  await sendChatRequest(app, '駐車場代900円を登録して');
  await expect(app.getText('¥900')).toBeVisible();
});

test('a discarded recording is not uploaded', async ({ app }) => {
  await app.pressButton('音声で入力');
  await app.pressButton('録音をやめる');
  await sendChatRequest(app, '駐車場代900円');
  await expect(app.getText('¥900')).toBeVisible();
  expect(transcriber.recordings).toEqual([]);
});

test('without a speech model, the microphone button says so', async ({ app }) => {
  transcriber.hasModel = false;
  await app.pressButton('音声で入力');
  await expect(app.getText(/音声入力の準備ができていません/)).toBeVisible();
});
