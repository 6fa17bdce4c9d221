import type { TFunction } from 'i18next';
import type { Units } from '../domain/settings';

export const MM_PER_INCH = 25.4;
const KM_PER_MILE = 1.609344;
const RAIN_DECIMAL_COUNT = { mm: 1, in: 2 };

/** A value split for display at two text sizes. `isTrace` means "under `value`". */
export type Figure = { value: string; unit: string; isTrace: boolean };

/** Uses the typographic minus sign; a negative zero becomes "0". */
function formatInteger(value: number): string {
  return String(Math.round(value)).replace('-', '−');
}

export function createUnitFormatter(t: TFunction, { tempUnit, rainUnit, windUnit }: Units) {
  function formatTemperature(tempC: number): string {
    const value = formatInteger(tempUnit === 'C' ? tempC : tempC * 1.8 + 32);
    return t('unit.quantity', { value, unit: t(`unit.${tempUnit}`) });
  }

  function formatSpeed(speedKph: number): string {
    const value = formatInteger(windUnit === 'kph' ? speedKph : speedKph / KM_PER_MILE);
    return t('unit.quantity', { value, unit: t(`unit.${windUnit}`) });
  }

  /** An amount above zero is never rounded down to 0. */
  function getRainFigure(precipMm: number, extraDecimalCount = 0): Figure {
    const decimalCount = RAIN_DECIMAL_COUNT[rainUnit] + extraDecimalCount;
    const smallestAmount = 10 ** -decimalCount;
    const amount = rainUnit === 'mm' ? precipMm : precipMm / MM_PER_INCH;
    const isTrace = amount > 0 && amount < smallestAmount;
    const value = String(Number((isTrace ? smallestAmount : amount).toFixed(decimalCount)));
    return { value, unit: t(`unit.${rainUnit}`), isTrace };
  }

  function formatRain(precipMm: number, extraDecimalCount = 0): string {
    const { value, unit, isTrace } = getRainFigure(precipMm, extraDecimalCount);
    const quantity = t('unit.quantity', { value, unit });
    return isTrace ? t('unit.trace', { quantity }) : quantity;
  }

  function formatPercent(percentage: number | null): string {
    return percentage === null ? t('unit.notGiven') : t('unit.percentage', { value: formatInteger(percentage) });
  }

  function formatDuration(durationMin: number): string {
    return t('unit.quantity', { value: durationMin, unit: t('unit.min') });
  }

  return { rainUnit, formatTemperature, formatSpeed, getRainFigure, formatRain, formatPercent, formatDuration };
}
