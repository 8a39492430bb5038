import { formatNumber } from '@/i18n/format';

const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const HAS_DECIMAL_COMMA = formatNumber(0.5).includes(',');
const GROUP_SEPARATOR = HAS_DECIMAL_COMMA ? '[.\\s]' : '[,\\s]';
const GROUPED_PATTERN = new RegExp(`^[+-]?[1-9]\\d{0,2}(${GROUP_SEPARATOR}\\d{3})+(?!\\d)`);

/** The inverse of parseNumber. Unlike formatNumber, it neither rounds nor groups digits. */
export function formatEditableNumber(value: number): string {
  return HAS_DECIMAL_COMMA ? String(value).replace('.', ',') : String(value);
}

/**
 * Accepts a decimal point or comma. Text that could be either, such as "1,200", is read as the
 * phone's locale writes it. Returns NaN if text is not a number.
 */
export function parseNumber(text: string): number {
  const ungrouped = text.trim().replace(GROUPED_PATTERN, (digits) => digits.replace(/[.,\s]/g, ''));
  return DECIMAL_PATTERN.test(ungrouped) ? Number(ungrouped.replace(',', '.')) : NaN;
}
