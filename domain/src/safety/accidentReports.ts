import type { Accident } from '../contract/safety/accidents';
import { addDays, addMilliseconds, type Day, DAY_MS, getJstDay, type Instant } from '../dates';

const REPORT_DAYS = 30;
const REPORTABLE_INJURY_COUNT = 10;
const FLASH_TRIGGERS: Accident['triggers'] = ['drink_driving', 'dangerous_goods', 'driver_illness'];

type Severity = Pick<
  Accident,
  'occurredAt' | 'deathCount' | 'seriousInjuryCount' | 'minorInjuryCount' | 'triggers'
>;

interface ReportDeadlines {
  /** The 速報 by phone. */
  flashDueAt: Instant | null;
  /** The written 自動車事故報告書. */
  reportDueOn: Day | null;
}

/** Official guides disagree on when a 速報 is required, so any death or serious injury prompts one. */
export function getReportDeadlines(accident: Severity): ReportDeadlines {
  const { occurredAt, deathCount, seriousInjuryCount, minorInjuryCount, triggers } = accident;
  const isSevere = deathCount + seriousInjuryCount > 0 || minorInjuryCount >= REPORTABLE_INJURY_COUNT;
  const needsFlash = isSevere || triggers.some((trigger) => FLASH_TRIGGERS.includes(trigger));
  return {
    flashDueAt: needsFlash ? addMilliseconds(occurredAt, DAY_MS) : null,
    reportDueOn: isSevere || triggers.length > 0 ? addDays(getJstDay(occurredAt), REPORT_DAYS) : null,
  };
}
