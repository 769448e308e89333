const GROUPED_INTEGER_PATTERN = /^-?[1-9]\d{0,2}[,. ]\d{3}$/;
const DECIMAL_PATTERN = /^-?(\d+[,.]?\d*|[,.]\d+)$/;

/**
 * Reads a typed number with a decimal point or a decimal comma. A separator
 * before exactly three digits groups thousands, as in `5,280` and `1.609`.
 * Returns null for any other text.
 */
export function parseDecimal(text: string): number | null {
  const trimmed = text.trim();
  if (GROUPED_INTEGER_PATTERN.test(trimmed)) {
    return Number(trimmed.replace(/[,. ]/, ''));
  }
  return DECIMAL_PATTERN.test(trimmed)
    ? Number(trimmed.replace(',', '.'))
    : null;
}
