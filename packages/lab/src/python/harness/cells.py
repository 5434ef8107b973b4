"""Python values as the cells that Check compares and the grid shows."""

from collections.abc import Iterator
from datetime import date, datetime, timedelta
from decimal import Decimal
from math import isfinite, isnan
from numbers import Real

from numpy import bool_, datetime64, generic, integer, ndarray, timedelta64
from pandas import NA, NaT, Series, Timedelta, Timestamp
from pandas.api.extensions import ExtensionArray
from pandas.api.types import is_datetime64_dtype

type Cell = None | bool | int | float | str | dict[str, str]

MAX_SAFE_INTEGER = 2**53 - 1


def column_cells(column: Series) -> Iterator[Cell]:
    # pandas has no type for a DATE, and itself shows a column of midnights as days.
    if is_datetime64_dtype(column) and column.dropna().array.is_normalized:
        column = column.dt.date
    return map(to_cell, column.tolist())


def to_cell(value: object) -> Cell:
    if value is None or value is NA or value is NaT:
        return None
    match value:
        case str():
            return value
        case float():
            return _float_cell(value)
        case bool() | bool_():
            return bool(value)
        case timedelta() | timedelta64():
            duration = Timedelta(value)
            return None if duration is NaT else str(duration)
        case int() | integer():
            number = int(value)
            return number if abs(number) <= MAX_SAFE_INTEGER else {"num": str(number)}
        case Decimal() if value.is_finite():
            return {"num": f"{value:f}"}
        case Real() | Decimal():
            return _float_cell(float(value))
        case datetime64():
            return to_cell(Timestamp(value))
        case datetime():
            return _datetime_cell(value)
        case date():
            return {"date": value.isoformat()}
        case _:
            return str(_plain(value))


def _plain(value: object) -> object:
    """One spelling for a cell that holds several values, whichever container they came in."""
    match value:
        case set() | frozenset():
            return sorted(map(_plain, value), key=_numbers_then_text)
        case list() | ExtensionArray():
            return list(map(_plain, value))
        case tuple():
            return tuple(map(_plain, value))
        case ndarray() | generic():
            return _plain(value.tolist())
        case date():
            return label_text(value)
        case _:
            return value


def _numbers_then_text(item: object) -> tuple[int, Real | str]:
    return (0, item) if isinstance(item, Real) else (1, str(item))


def label_text(label: object) -> str:
    """A column's name. The levels of a two-row header are joined: `amount_sum`."""
    if isinstance(label, tuple):
        return "_".join(filter(None, map(label_text, label)))
    return str(label).removesuffix(" 00:00:00") if isinstance(label, datetime) else str(label)


def _float_cell(value: float) -> Cell:
    if isfinite(value):
        return value
    if isnan(value):
        return None
    return {"num": "Infinity" if value > 0 else "-Infinity"}


def _datetime_cell(value: datetime) -> Cell:
    text = value.isoformat(sep=" ")
    if value.tzinfo:
        return text
    return {"date": text.rstrip("0") if "." in text else text}
