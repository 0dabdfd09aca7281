/** Fewer digits than a double holds, so that 1.005 * 100 reads 100.5 and not 100.49999999999999. */
const SIGNIFICANT_DIGITS = 12;

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Rounds as decimal arithmetic does, with halves away from zero. Never returns negative zero. */
export function roundHalfUp(value: number, fractionDigits: number): number {
    const scale = 10 ** fractionDigits;
    const magnitude = Math.round(Number((Math.abs(value) * scale).toPrecision(SIGNIFICANT_DIGITS)));
    return magnitude === 0 ? 0 : (Math.sign(value) * magnitude) / scale;
}

/**
 * Parses a non-negative number with a decimal point or comma, optionally followed by unitSymbol.
 * Returns null for any other text.
 */
export function parseDecimal(text: string, unitSymbol: string): number | null {
    const normalizedText = text.normalize('NFKC').trim().toLowerCase();
    const numberText = normalizedText.endsWith(unitSymbol)
        ? normalizedText.slice(0, normalizedText.length - unitSymbol.length).trim()
        : normalizedText;
    return DECIMAL_PATTERN.test(numberText) ? Number(numberText.replace(',', '.')) : null;
}
