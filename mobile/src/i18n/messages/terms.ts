import { defineMessages } from '../defineMessages';

export const TERMS_SECTIONS = [
  'service',
  'account',
  'plans',
  'records',
  'jobs',
  'conduct',
  'liability',
  'changes',
] as const;

export const t = defineMessages('terms', {
  title: ['利用規約', 'Terms of use'],
  'service.heading': ['第1条（サービス）', '1. The service'],
  'service.body': [
    'はこび帳は、軽貨物運送事業者とそのドライバーが、事業のために業務記録や書類を作成・保管するサービスです。登録した時点で、この規約に同意したものとします。',
    'Hakobicho lets light cargo operators and their drivers create and keep business records and documents. By registering, you agree to these terms.',
  ],
  'account.heading': ['第2条（アカウント）', '2. Your account'],
  'account.body': [
    'ご自身が管理するメールアドレスで登録し、確認コードを他人に教えないでください。アカウントはアプリからいつでも削除できます。',
    'Register with an e-mail address that you control, and never share a code. You can delete your account in the app at any time.',
  ],
  'plans.heading': ['第3条（有料プラン）', '3. Paid plans'],
  'plans.body': [
    '有料プランは App Store または Google Play を通じて課金され、解約しない限り毎月自動で更新されます。解約と返金は各ストアの定めに従います。無料プランに戻っても、記録は削除されません。',
    'Paid plans are billed by the App Store or Google Play and renew monthly until cancelled. Cancellation and refunds follow the store’s rules. Returning to the free plan deletes no records.',
  ],
  'records.heading': ['第4条（記録と書類）', '4. Records and documents'],
  'records.body': [
    '入力した内容の権利は利用者にあります。内容の正確さと、法令が定める期間の保存は利用者の責任です。申告書、契約書のひな形、レシートの読み取り結果、アシスタントの回答は税務・法律上の助言ではありません。提出や署名の前に必ずご確認ください。',
    'You own what you enter, and are responsible for its accuracy and for keeping it as long as the law requires. Tax documents, contract templates, receipt readings and assistant answers are not tax or legal advice. Check them before filing or signing.',
  ],
  'jobs.heading': ['第5条（案件掲示板と電子契約）', '5. Jobs and contracts'],
  'jobs.body': [
    '取引は利用者どうしが直接行うもので、運営者は契約の当事者になりません。掲載料や手数料はかかりません。',
    'Users deal with each other directly, and the provider is not a party. There is no listing fee or commission.',
  ],
  'conduct.heading': ['第6条（禁止事項）', '6. What is not allowed'],
  'conduct.body': [
    '虚偽の記録や募集、違法または他人を害する内容の掲載、迷惑メールの送信、不正アクセスを禁止します。違反があった場合、運営者は掲載の削除や利用の停止を行うことがあります。',
    'False records or adverts, unlawful or abusive content, spam and unauthorized access are prohibited. The provider may remove content or suspend an account that breaks this rule.',
  ],
  'liability.heading': ['第7条（責任の範囲）', '7. Liability'],
  'liability.body': [
    '保守や障害により、サービスを一時停止することがあります。運営者の賠償責任は、故意または重大な過失がある場合を除き、直近12か月の利用料金を上限とします。',
    'The service may pause for maintenance or faults. Except for intent or gross negligence, the provider’s liability is limited to the fees of the last 12 months.',
  ],
  'changes.heading': ['第8条（変更と準拠法）', '8. Changes and governing law'],
  'changes.body': [
    '規約を変更するときは、事前にアプリまたはメールでお知らせします。この規約は日本法に従い、日本語版を正文とします。',
    'Changes are announced beforehand in the app or by mail. Japanese law applies, and the Japanese text prevails.',
  ],
});
