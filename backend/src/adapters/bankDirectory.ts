import { createRequire } from 'node:module';
import type { BankAccount, BankEntry } from '@hakobicho/domain/contract/monthEnd/bankAccounts';
import { addDays, type Day, getWeekday } from '@hakobicho/domain/dates';
import type { NamedAccount } from '@hakobicho/domain/monthEnd/zenginFile';
import { toZenginName } from '@hakobicho/domain/monthEnd/zenginName';
import holidays from '@holiday-jp/holiday_jp';

const MAX_SEARCH_RESULTS = 30;
const YEAR_END_HOLIDAYS = ['12-31', '01-02', '01-03'];
const WEEKEND_DAYS = [0, 6];

interface Institution extends BankEntry {
  kana: string;
}

type Banks = Record<string, Institution & { branches: Record<string, Institution> }>;

const requirePackage = createRequire(import.meta.url);

/** Loaded on first use, because the data is 5 MB. */
const getBanks = (): Banks => requirePackage('zengin-code') as Banks;

/** The directory omits 銀行 and 支店, and abbreviates other institution types. */
function toSearchKey(name: string): string {
  return toZenginName(
    name
      .trim()
      .replace(/(銀行|支店)$/, '')
      .replace('信用金庫', '信金')
      .replace('信用組合', '信組')
      .replace('労働金庫', '労金')
      .replace('農業協同組合', '農協'),
  );
}

/** Searches the banks, or with `bankCode` that bank's branches, in code order. */
export function searchBankDirectory(search: string, bankCode?: string): BankEntry[] {
  const institutions = bankCode === undefined ? getBanks() : (getBanks()[bankCode]?.branches ?? {});
  const key = toSearchKey(search);
  return Object.values<Institution>(institutions)
    .filter(({ code, name, kana }) => code.startsWith(key) || toZenginName(`${name} ${kana}`).includes(key))
    .sort((first, second) => Number(first.code) - Number(second.code))
    .slice(0, MAX_SEARCH_RESULTS);
}

/** A bank or branch that is newer than the directory gets an empty name. */
export function addInstitutionNames(account: BankAccount): NamedAccount {
  const bank = getBanks()[account.bankCode];
  return {
    ...account,
    bankKana: bank?.kana ?? '',
    branchKana: bank?.branches[account.branchCode]?.kana ?? '',
  };
}

export function isBankingDay(day: Day): boolean {
  return (
    !WEEKEND_DAYS.includes(getWeekday(day)) &&
    !YEAR_END_HOLIDAYS.includes(day.slice(5)) &&
    !holidays.isHoliday(day)
  );
}

/** `start` itself, or the nearest banking day in the direction of `step`. */
export function findBankingDay(start: Day, step: 1 | -1): Day {
  return isBankingDay(start) ? start : findBankingDay(addDays(start, step), step);
}
