import type { Messages } from '../defineMessages';

export const assistantErrorMessages = {
  action_incomplete: [
    '未入力の項目があります。先にチャットでお知らせください。',
    'Something is missing. Answer in the chat first.',
  ],
  action_outdated: [
    'カードを作ったあとに元の記録が変わりました。もう一度ご依頼ください。',
    'The records changed after this card was made. Ask again.',
  ],
  speech_unreadable: [
    '録音を読み取れませんでした。もう一度お試しください。',
    'The recording could not be read. Try again.',
  ],
  speech_silent: [
    '声を聞き取れませんでした。マイクの近くでもう一度お話しください。',
    'No speech was heard. Try again closer to the microphone.',
  ],
  speech_not_installed: [
    'このサーバーでは音声入力の準備ができていません。文字での入力はそのまま使えます。',
    'Voice input is not set up on this server. You can still type.',
  ],
  assistant_export_too_large: [
    '件数が多すぎます。期間を短くするか、CSVでご依頼ください。',
    'There are too many rows. Ask for a shorter period, or for CSV.',
  ],
} satisfies Messages;
