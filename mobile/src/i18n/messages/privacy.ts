import { defineMessages } from '../defineMessages';

export const PRIVACY_SECTIONS = ['data', 'purpose', 'sharing', 'device', 'retention', 'rights'] as const;

export const t = defineMessages('privacy', {
  title: ['プライバシーポリシー', 'Privacy policy'],
  'data.heading': ['取得する情報', 'What we collect'],
  'data.body': [
    'お名前とメールアドレス、入力された事業・取引・口座・申告の情報、点呼の記録（酒気帯びの有無と健康状態を含みます）、レシートの写真、契約の署名と署名時のIPアドレス、アシスタントとのやり取り、ストアの購入証明を取得します。マイナンバー、位置情報、広告識別子は取得しません。',
    'Your name and e-mail address; the business, bank and tax details that you enter; roll-calls, including alcohol readings and health; receipt photos; signatures with the IP address used; assistant messages; and the store’s proof of purchase. We collect no My Number, location or advertising identifier.',
  ],
  'purpose.heading': ['利用目的', 'Why we use it'],
  'purpose.body': [
    'サービスの提供、本人確認、お知らせの送信、不正利用の防止にのみ使います。広告には使わず、販売もしません。',
    'Only to provide the service, verify who you are, send notices and prevent abuse. It is never sold or used for advertising.',
  ],
  'sharing.heading': ['ほかの人に見える情報', 'Who can see it'],
  'sharing.body': [
    'ドライバーとして入力した記録と口座は、その事業の管理者に表示されます。請求書や契約書は指定した宛先に届き、契約書には双方のIPアドレスが記載されます。案件掲示板に載せた内容（名称・住所・連絡先を含みます）はほかの事業者に表示され、応募が成立すると互いの連絡先が表示されます。このほかは、法令に基づく場合を除き第三者に提供しません。',
    'The operator you drive for sees the records and bank account that you enter there. Invoices and contracts go to the addresses you choose, and a signed contract shows both IP addresses. Other operators see your job posts with your name, address and contact, and an accepted application shares both sides’ contact details. Nothing else is disclosed unless the law requires it.',
  ],
  'device.heading': ['カメラとマイク', 'Camera and microphone'],
  'device.body': [
    '操作したときにだけ使います。レシートと音声は運営者のサーバーで処理し、外部のAIサービスには送りません。音声は文字にしたあと保存しません。',
    'They are used only when you start them. Receipts and speech are processed on the provider’s own servers, never by an outside AI service. Audio is not kept after it is transcribed.',
  ],
  'retention.heading': ['保存期間', 'How long we keep it'],
  'retention.body': [
    'アカウントを削除するまで保存します。ほかの事業のドライバーとして残した法定の記録、支払明細、署名済みの契約書は、その事業の記録としてお名前とともに残ります。',
    'Until you delete your account. Legal records, statements and signed contracts that belong to another business stay with that business, with your name.',
  ],
  'rights.heading': ['開示・訂正・削除とお問い合わせ', 'Your rights and contact'],
  'rights.body': [
    'メニューの「データとセキュリティ」から、データの書き出しとアカウントの削除ができます。運営者の名称と連絡先は、アプリを入手したストアのページに記載しています。',
    'Export your data or delete your account under Data and security in the menu. The provider’s name and contact are on the app’s store page.',
  ],
});
