import { defineMessages } from '../defineMessages';

export const t = defineMessages('receipts', {
  capture: ['レシートを撮影', 'Scan a receipt'],
  captureHint: ['日付・金額・支払先を自動で入力', 'Fills in the date, amount and vendor'],
  guideTitle: ['撮るだけで経費になります', 'One photo makes an expense'],
  guideHint: [
    'しわを伸ばし、店名から合計までが入るように1枚ずつ撮ってください。横向きでも読み取れます。',
    'Flatten one receipt and fit it in from the shop’s name to the total. Sideways is fine.',
  ],
  takePhoto: ['カメラで撮影', 'Take a photo'],
  choosePhoto: ['写真から選ぶ', 'Choose a photo'],
  enterManually: ['手入力する', 'Enter manually'],
  reading: ['読み取っています', 'Reading the receipt'],
  readingHint: ['数秒で終わります。', 'This takes a few seconds.'],
  offlineHint: [
    '読み取りには通信が必要です。スマートフォンのカメラで撮っておけば、あとで写真から選べます。',
    'Reading needs a signal. Take a photo with your camera app now, and choose it here later.',
  ],
  cameraDenied: [
    'カメラの使用が許可されていません。写真から選ぶか、手入力してください。',
    'The camera is not allowed. Choose a photo, or enter the expense manually.',
  ],
  openSettings: ['設定を開く', 'Open Settings'],
  review: ['内容を確認', 'Check the expense'],
  notRecognized: [
    '読み取れませんでした。写真を見ながら入力してください。写真は経費と一緒に保存されます。',
    'The receipt could not be read. Type it in from the photo, which is saved with the expense.',
  ],
  retake: ['撮り直す', 'Retake'],
  photo: ['レシートの写真', 'Photo of the receipt'],
  enlargePhoto: ['写真を拡大', 'Enlarge the photo'],
  photoFailed: ['写真を読み込めません', 'The photo could not load'],
  'mark.read': ['読み取り済み', 'Read'],
  'mark.doubtful': ['要確認', 'Please check'],
  'mark.unread': ['読み取れません', 'Not read'],
  'mark.notPrinted': ['記載が見つかりません', 'Not found'],
  saved: [
    '{{vendor}} {{amount}} を保存しました。続けて撮影できます。',
    'Saved {{vendor}}, {{amount}}. Ready for the next one.',
  ],
  seeExpenses: ['経費の一覧を見る', 'See expenses'],
  duplicate: [
    '同じ日付・金額の経費（{{vendor}}）がすでにあります。二重登録でないかご確認ください。',
    'An expense with this date and amount already exists ({{vendor}}). Check that this is not a duplicate.',
  ],
  seeDuplicate: ['登録済みの経費を見る', 'See that expense'],
});
