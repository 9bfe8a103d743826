import { defineMessages } from '../defineMessages';

export const t = defineMessages('firstSteps', {
  title: ['はじめの一歩（{{doneCount}}/{{stepCount}}）', 'First steps ({{doneCount}}/{{stepCount}})'],
  done: ['完了', 'Done'],
  issuer: ['発行者情報を入力する', 'Enter your issuer details'],
  'issuer.hint': ['請求書に載せる住所と振込先', 'The address and bank account on invoices'],
  vehicle: ['車両を登録する', 'Add your first vehicle'],
  'vehicle.hint': ['点呼や点検の記録に使います', 'Roll-calls and inspections need one'],
  client: ['取引先を登録する', 'Add your first client'],
  'client.hint': ['請求書の宛先になります', 'Invoices are addressed to a client'],
  rollCall: ['はじめての点呼を記録する', 'Record your first roll-call'],
  'rollCall.hint': ['ひとりでも自分の点呼を記録できます', 'You can conduct your own if you work alone'],
});
