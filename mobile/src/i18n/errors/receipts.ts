import type { Messages } from '../defineMessages';

export const receiptErrorMessages = {
  receipt_not_image: [
    'このファイルは写真として開けません。撮り直すか、JPEGまたはPNGの写真を選んでください。',
    'That file cannot be opened as a photo. Take a new one, or choose a JPEG or PNG.',
  ],
  receipt_too_many_pixels: [
    '写真が大きすぎます。5,000万画素以下の写真を選んでください。',
    'That photo is too large. The limit is 50 megapixels.',
  ],
} satisfies Messages;
