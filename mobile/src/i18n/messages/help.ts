import { defineMessages } from '../defineMessages';

export const FAQ_TOPICS = {
  driving: ['offline', 'alcohol', 'recordCorrection', 'reminders'],
  money: ['invoice', 'correction', 'income', 'profit', 'monthEnd', 'tax'],
  team: ['invitation', 'privacy', 'contract'],
  account: ['plans', 'assistant', 'code', 'newPhone'],
} as const;

export const t = defineMessages('help', {
  title: ['ヘルプ', 'Help'],
  driving: ['点呼と運行の質問', 'Roll-calls and trips'],
  money: ['お金の質問', 'Money'],
  team: ['ドライバーと契約の質問', 'Drivers and contracts'],
  account: ['プランとアカウントの質問', 'Plans and your account'],
  'offline.question': ['電波のない場所でも記録できますか？', 'Can I record with no signal?'],
  'offline.answer': [
    '点呼・点検・運行・稼働は「送信待ち」として端末に保存され、電波のある場所でアプリを開くと、記録した時刻のまま送信されます。送信待ちがある間はアプリを削除しないでください。',
    'Roll-calls, inspections, trips and work records are queued on the phone, and sent with their original time when the app is open with a signal. Do not uninstall the app while any are queued.',
  ],
  'alcohol.question': [
    'アルコールが少しでも出たらどうなりますか？',
    'What if the alcohol reading is not zero?',
  ],
  'alcohol.answer': [
    '0を超える数値はすべて「運行不可」です。0.15 mg/L以上は赤く表示されます。記録はそのまま保存され、測り直すときは新しい点呼として記録します。',
    'Any reading above zero means you must not drive, and 0.15 mg/L or more is flagged red. The record is saved as it is; a retest is a new roll-call.',
  ],
  'recordCorrection.question': ['点呼や運行の記録を直せますか？', 'Can I correct a roll-call or a trip?'],
  'recordCorrection.answer': [
    '記録を開いて訂正や削除ができます。訂正・削除した事実と、30分以上あとから入力した記録は、監査用の帳票に表示されます。',
    'Yes, open the record. Corrections, deletions and entries made over 30 minutes late are shown on the audit forms.',
  ],
  'reminders.question': ['通知が届きません', 'I get no notifications'],
  'reminders.answer': [
    '端末の設定で通知を許可してください。シフトや支払期限のリマインダーはアプリを閉じていても届きます。新しいシフトや問い合わせなど、ほかの人からの知らせはアプリを開いたときに届きます。',
    'Allow notifications in the phone’s settings. Reminders of shifts and due dates fire with the app closed. News from other people, such as a new shift, arrives when you open the app.',
  ],
  'invoice.question': ['インボイス制度に対応していますか？', 'Are the invoices qualified invoices?'],
  'invoice.answer': [
    'はい。「発行者情報」に登録番号を入力すると、税率ごとの合計と消費税額を記載した適格請求書になります。消費税は税率ごとに1回計算し、1円未満を切り捨てます。',
    'Yes, once your registration number is in Issuer details. Tax is calculated once for each rate and rounded down.',
  ],
  'correction.question': ['発行した請求書を直したい', 'How do I correct an issued invoice?'],
  'correction.answer': [
    '発行済みの請求書は変更できません。請求書を開いて「無効にする」を選び、「コピーして作成」から作り直してください。入金がある場合は、先に入金を取り消します。',
    'An issued invoice never changes. Void it, then copy it to a new one. If it has payments, reverse them first.',
  ],
  'income.question': ['請求書を出さない報酬はどこに入力しますか？', 'Where does pay without an invoice go?'],
  'income.answer': [
    '「お金」の「請求書のない売上」に、差し引かれる前の総額を入力します。手数料やリース料は「差し引かれた金額」に入れると、経費として集計されます。',
    'In Money, under Income without an invoice. Enter the gross amount; fees and lease taken from it count as expenses.',
  ],
  'profit.question': ['ホームの利益はどう計算されますか？', 'How is profit on Home calculated?'],
  'profit.answer': [
    'その月に発行した請求書の合計と請求書のない売上から、経費を引いた税込の金額です。確定申告は稼働日を基準に集計するため、金額が異なることがあります。',
    'Invoices issued in the month plus other income, less expenses, all including tax. Tax returns go by the day of the work, so their figures can differ.',
  ],
  'code.question': ['確認コードのメールが届きません', 'The code does not arrive'],
  'code.answer': [
    '迷惑メールフォルダと、携帯会社の受信設定をご確認ください。コードは60秒後に再送でき、10分間有効です。',
    'Check your spam folder and your carrier’s mail filter. You can resend after 60 seconds, and a code lasts 10 minutes.',
  ],
  'monthEnd.question': [
    '月末の請求と支払明細をまとめて作るには？',
    'How do I draft all invoices and statements at once?',
  ],
  'monthEnd.answer': [
    '案件に請求単価と支払単価を登録し、稼働の入力で案件を選んでおくと、締め日のあとにまとめて下書きできます。書類に載った稼働を直すときは、先に下書きを削除するか書類を無効にします。',
    'Give each assignment its bill and pay rates, and choose it when entering work. After the closing day, month-end drafts everything. To correct work that is on a document, first delete the draft or void the document.',
  ],
  'tax.question': ['このアプリだけで確定申告を提出できますか？', 'Does the app file my tax return?'],
  'tax.answer': [
    'アプリは控え用のPDFと e-Tax 用のデータを作ります。提出はパソコンの e-Tax に読み込むか、国税庁の作成コーナーに書き写して行います。年の途中から使い始めた場合は「月ごとの合計」で前の月を入力できます。',
    'It makes PDFs to keep and e-Tax data. You file by loading the data into e-Tax on a PC, or by copying the figures. If you started mid-year, enter the earlier months as monthly totals.',
  ],
  'invitation.question': ['招待のリンクが使えません', 'An invitation link does not work'],
  'invitation.answer': [
    'リンクは7日間有効で、招待されたメールアドレスでのみ使えます。期限が切れたら、管理者に再送を依頼してください。',
    'A link lasts 7 days and works only for the invited address. If it has expired, ask the operator to resend it.',
  ],
  'privacy.question': ['ドライバーに売上や請求単価は見えますか？', 'Can drivers see sales or bill rates?'],
  'privacy.answer': [
    '見えません。ドライバーが見られるのは、自分の記録・シフト・支払明細だけです。自分の事業も持っている人は、ホームの事業名を押して切り替えられます。',
    'No. A driver sees only their own records, shifts and statements. Someone with their own business too switches by tapping the business name on Home.',
  ],
  'contract.question': [
    '契約の相手にもアカウントが必要ですか？',
    'Does the other party to a contract need an account?',
  ],
  'contract.answer': [
    '必要ありません。メールのリンクを開き、確認コードを入力すると署名できます。リンクは14日間有効です。',
    'No. They open the mailed link, enter a code and sign. The link lasts 14 days.',
  ],
  'plans.question': ['無料プランに戻すと記録は消えますか？', 'Do I lose records on the free plan?'],
  'plans.answer': [
    '消えません。点呼・点検・運行と、手入力の請求書・経費は無料プランでも使えます。',
    'No. Roll-calls, inspections, trips, and invoices and expenses entered by hand all stay free.',
  ],
  'assistant.question': [
    'アシスタントが勝手に保存や送信をしませんか？',
    'Can the assistant save or send by itself?',
  ],
  'assistant.answer': [
    'しません。内容を確認カードで表示し、あなたが確定を押したときだけ実行します。',
    'No. It shows a card with the details, and acts only when you press Confirm.',
  ],
  'newPhone.question': ['機種変更や紛失のときは？', 'What if I change or lose my phone?'],
  'newPhone.answer': [
    '新しい端末で同じメールアドレスでログインすると、送信済みの記録はすべて使えます。古い端末は「データとセキュリティ」からログアウトできます。',
    'Sign in on the new phone with the same address; every record that was sent is there. Sign the old phone out under Data and security.',
  ],
});
