import type { Messages } from '../defineMessages';

export const teamErrorMessages = {
  invitation_expired: ['この招待は有効期限が切れています', 'This invitation has expired'],
  invitation_used: ['この招待はすでに使われています', 'This invitation has already been used'],
  invitation_revoked: ['この招待は取り消されました', 'This invitation was withdrawn'],
  invitation_wrong_address: ['別のメールアドレス宛ての招待です', 'This invitation is for another address'],
  seats_full: [
    'ドライバーの枠に空きがありません。事業者がプランまたはドライバーを見直すと参加できます。',
    'No driver seat is free. The operator needs to change the plan or remove a driver.',
  ],
  shift_ended: ['終了したシフトは辞退できません。', 'A shift that has ended cannot be declined.'],
  inquiry_full: [
    'この問い合わせはメッセージ数の上限に達しました。新しい問い合わせで続けてください。',
    'This inquiry has reached its message limit. Continue in a new inquiry.',
  ],

  invitee_is_member: ['この方はすでに参加しています', 'This person has already joined'],
  invitee_is_invited: [
    'このメールアドレスは招待済みです。一覧から再送できます',
    'This address is already invited. You can resend from the list',
  ],
  invitee_has_no_seat: ['ドライバーの枠に空きがありません', 'No driver seat is free'],
  shift_ends_before_start: ['終了は開始より後にしてください', 'The end must be after the start'],
  shift_too_long: ['シフトは24時間以内にしてください', 'A shift can last up to 24 hours'],
  shift_repeat_out_of_range: [
    'シフトの日から1年以内の日を選んでください',
    'Choose a day within a year after the shift',
  ],
  shift_repeat_empty: [
    'この日までに、選んだ曜日がありません',
    'None of the chosen weekdays comes by this day',
  ],
  shift_driver_inactive: ['参加中のメンバーを選んでください', 'Choose a current member'],
} satisfies Messages;
