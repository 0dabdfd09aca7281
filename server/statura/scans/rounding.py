"""Decimal arithmetic, in which 85.5 / 100 rounds to 0.86 and not to binary's 0.85."""

from decimal import ROUND_HALF_UP, Decimal


def to_decimal(value: float) -> Decimal:
    """Return the decimal that `value` is in JSON, not its exact binary expansion."""
    return Decimal(str(value))


def round_half_up(value: Decimal, decimal_places: int) -> Decimal:
    return value.quantize(Decimal(1).scaleb(-decimal_places), ROUND_HALF_UP)
