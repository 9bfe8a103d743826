import { formatNumber } from '@hakobicho/domain/money';
import { getLanguage } from '../i18n/defineMessages';

const MAX_INTERVAL_COUNT = 4;

/** Round tick values that cover `values` and include zero. */
export function calculateTicks(values: number[]): number[] {
  const minimum = Math.min(0, ...values);
  const maximum = Math.max(1, ...values);
  const minimumStep = Math.max(1, (maximum - minimum) / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minimumStep) ?? 10);
  const firstIndex = Math.floor(minimum / step);
  const tickCount = Math.ceil(maximum / step) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * step);
}

const UNITS = {
  ja: [
    { size: 1e8, suffix: '億' },
    { size: 1e4, suffix: '万' },
  ],
  en: [
    { size: 1e6, suffix: 'M' },
    { size: 1e3, suffix: 'k' },
  ],
};

export function formatTick(value: number): string {
  const unit = UNITS[getLanguage()].find(({ size }) => Math.abs(value) >= size);
  return unit ? formatNumber(value / unit.size) + unit.suffix : formatNumber(value);
}
