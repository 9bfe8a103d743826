import { defineMessages } from '../defineMessages';

export const t = defineMessages('auth', {
  audience: ['軽貨物の業務管理', 'For light cargo operators'],
  tagline: [
    '点呼から請求、確定申告まで。\n入力は車の中で一度だけ。',
    'From roll-call to invoice to tax return.\nEnter it once, in the van.',
  ],
  benefitSafety: ['点呼・点検', 'Roll-calls'],
  benefitInvoices: ['請求・経費', 'Invoices'],
  benefitTax: ['確定申告', 'Tax returns'],
  register: ['新規登録', 'Register'],
  registerIntro: [
    'パスワードは不要です。メールで届く6桁のコードで本人確認をします。',
    'No password is needed. We mail you a six-digit code.',
  ],
  consent: [
    '登録すると、利用規約とプライバシーポリシーに同意したことになります。',
    'By registering, you agree to the terms of use and the privacy policy.',
  ],
  signIn: ['ログイン', 'Sign in'],
  signInIntro: [
    '登録したメールアドレスに6桁のコードをお送りします。',
    'We mail a six-digit code to your registered address.',
  ],
  name: ['お名前', 'Your name'],
  email: ['メールアドレス', 'E-mail address'],
  sendCode: ['確認コードを送る', 'Send the code'],
  code: ['確認コード', 'Code'],
  codeIntro: [
    '{{email}} にメールを送りました。6桁のコードを入力してください。',
    'We mailed {{email}}. Enter the six-digit code.',
  ],
  codeValidity: ['有効期限まで', 'Expires in'],
  verify: ['確認する', 'Verify'],
  resend: ['コードを再送する', 'Resend the code'],
  resendIn: ['{{seconds}}秒後に再送できます', 'Resend in {{seconds}} s'],
  resent: ['コードを再送しました', 'The code was resent'],
  continueOffline: ['オフラインで続ける', 'Continue offline'],
  signOut: ['ログアウト', 'Sign out'],
  signOutTitle: ['ログアウトしますか？', 'Sign out?'],
  signOutMessage: [
    '未送信の記録はこの端末に残り、次にログインしたときに送信されます。',
    'Unsent records stay on this phone and are sent when you sign in again.',
  ],
});
