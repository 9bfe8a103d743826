import type { DriverRegister } from '../contract/safety/driverRegisters';
import type { Day } from '../dates';
import { addYears } from './years';

const ELDERLY_AGE = 65;
const ELDERLY_TEST_INTERVAL_YEARS = 3;

type RegisterGap =
  | 'particulars'
  | 'general_guidance'
  | 'new_driver_guidance'
  | 'new_driver_test'
  | 'elderly_test'
  | 'elderly_guidance';

function hasEntrySince(entries: { kind: string; date: Day }[], kind: string, since: Day = ''): boolean {
  return entries.some((entry) => entry.kind === kind && entry.date >= since);
}

/** What an auditor would find missing from a serving driver's register on `today`. */
export function listRegisterGaps(register: DriverRegister, today: Day): RegisterGap[] {
  const { address, birthDate, firstDutyOn, guidance, aptitudeTests, leftOn } = register;
  if (leftOn) return [];
  const gaps: RegisterGap[] = [];
  if (!address || !birthDate || !firstDutyOn) gaps.push('particulars');
  if (!hasEntrySince(guidance, 'general', addYears(today, -1))) gaps.push('general_guidance');
  if (!hasEntrySince(guidance, 'new_driver')) gaps.push('new_driver_guidance');
  // 適齢診断 and 特定診断 each take the place of 初任診断.
  if (aptitudeTests.length === 0) gaps.push('new_driver_test');
  if (birthDate && addYears(birthDate, ELDERLY_AGE) <= today) {
    const since = addYears(today, -ELDERLY_TEST_INTERVAL_YEARS);
    if (!hasEntrySince(aptitudeTests, 'elderly', since)) gaps.push('elderly_test');
    if (!hasEntrySince(guidance, 'elderly', since)) gaps.push('elderly_guidance');
  }
  return gaps;
}
