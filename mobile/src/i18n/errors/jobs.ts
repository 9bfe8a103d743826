import type { Messages } from '../defineMessages';

export const jobErrorMessages = {
  job_not_open: ['この案件の募集は終了しています。', 'This job is no longer open.'],
  job_own: ['自分の募集には、この操作はできません。', 'You cannot do this with your own post.'],
  job_already_applied: ['この案件には応募済みです。', 'You have already applied for this job.'],
  job_date_past: ['今日以降の日付にしてください', 'Choose today or a later date'],
  job_prohibited_phrase: [
    '掲載できない表現（違法な募集や脅しにあたる言葉）が含まれています',
    'This contains wording for illegal work or a threat, which is not allowed',
  ],
} satisfies Messages;
