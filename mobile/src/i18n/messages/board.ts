import { defineMessages } from '../defineMessages';

export const t = defineMessages('board', {
  title: ['今日のチーム', 'Team today'],
  'status.failed': ['異常あり', 'Failed a check'],
  'status.not_checked_in': ['未点呼', 'Not checked in'],
  'status.declined': ['辞退', 'Declined'],
  'status.returned': ['業務後点呼待ち', 'Roll-call due'],
  'status.out': ['運行中', 'Out'],
  'status.checked_in': ['点呼済み', 'Checked in'],
  'status.scheduled': ['開始前', 'Starts later'],
  'status.finished': ['終了', 'Finished'],
  'status.off': ['シフトなし', 'No shift'],
  'step.inspection': ['点検', 'Inspect'],
  'step.preRollCall': ['前点呼', 'Pre-duty'],
  'step.tripStart': ['出発', 'Left'],
  'step.tripEnd': ['帰着', 'Back'],
  'step.postRollCall': ['後点呼', 'Post-duty'],
  shiftSummary: ['シフト {{memberCount}}人', 'On shift: {{memberCount}}'],
  rollCallMissing: ['業務前点呼の記録がありません。', 'There is no pre-duty roll-call.'],
  recordRollCall: ['点呼を記録する', 'Record a roll-call'],
  openShift: ['シフトを見る', 'See the shift'],
  emptyTitle: ['今日のシフトと記録はまだありません', 'No shifts or records today'],
  emptyHint: [
    'シフトを入れると、点呼がまだの人や運行中の人がひと目でわかります。',
    'Plan shifts to see at a glance who has not checked in and who is out.',
  ],
});
