import type { Messages } from '../defineMessages';

export const safetyErrorMessages = {
  safety_after_removal: [
    '所属が解除された後の記録は、この事業者には送信できません。',
    'A record made after you left this business cannot be sent to it.',
  ],
  safety_export_too_large: [
    '記録が多すぎます。期間を短くするか、運転者を指定してください。',
    'There are too many records. Shorten the period or choose one driver.',
  ],
  safety_detector_required: [
    'アルコール検知器で測定して、チェックを入れてください',
    'Use the alcohol detector, then tick this',
  ],
  safety_item_unchecked: ['「良」か「否」を選んでください', 'Choose OK or NG'],
  safety_items_incomplete: ['10項目すべてを点検してください', 'Check all ten items'],
  safety_defect_note_required: ['異状の内容を入力してください', 'Describe the defect'],
  safety_below_start_km: [
    '出発時のメーター以上の値を入力してください',
    'This cannot be below the start odometer',
  ],
} satisfies Messages;
