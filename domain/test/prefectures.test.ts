import { expect, it } from 'vitest';
import { detectPrefecture, PREFECTURES } from '../src/jobs/prefectures';

it('detects every prefecture from its own name', () => {
  expect(PREFECTURES.map(detectPrefecture)).toEqual(PREFECTURES);
});

it.each([
  ['〒１４０−０００２ 東京都品川区', '東京都'],
  ['東京都府中市', '東京都'],
  ['京都市中京区', '京都府'],
  ['横浜市内', '神奈川県'],
  ['品川区', undefined],
  ['福島区・此花区', undefined],
  ['石川町駅周辺', undefined],
  ['東京23区', '東京都'],
])('detects the prefecture of %s as %s', (address, expected) => {
  expect(detectPrefecture(address)).toBe(expected);
});
