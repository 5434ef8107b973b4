"""Reads whatever the code ends in as a table."""

from collections.abc import KeysView, ValuesView
from typing import TypedDict

from numpy import ndarray
from pandas import DataFrame, Index, Series
from pandas.api.extensions import ExtensionArray
from pandas.api.types import is_integer_dtype, is_list_like, is_scalar
from pandas.api.typing import DataFrameGroupBy, Resampler, Rolling, SeriesGroupBy

from .cells import Cell, column_cells, label_text

type Outcome = dict[str, object]

UNNAMED_COLUMN = "value"
MAX_LABEL_CHARS = 100


class Limits(TypedDict):
    maxRows: int
    gridRows: int
    maxOutputChars: int
    maxResultChars: int


def result_outcome(value: object, limits: Limits) -> Outcome:
    data = _as_pandas(value)
    if data is None:
        return _no_result(value)
    is_too_long = len(data) > limits["maxRows"]
    table = _table(data.head(limits["gridRows"]) if is_too_long else data, limits["maxResultChars"])
    if table is None:
        return {"kind": "too_large"}
    if is_too_long:
        return {"kind": "too_many_rows", "head": table}
    return {"kind": "table", "table": table}


def _table(data: DataFrame | Series, max_chars: int) -> dict[str, object] | None:
    columns = _named_index_levels(data.index) + _value_columns(data)
    cells = _cells_within([values for _, values in columns], max_chars)
    if cells is None:
        return None

    table = {"columns": [label_text(label) for label, _ in columns], "rows": list(zip(*cells))}
    if isinstance(data, Series) and data.name is None:
        table["unnamed"] = True
    if _has_unnamed_labels(data.index):
        table["labels"] = [label_text(label)[:MAX_LABEL_CHARS] for label in data.index]
    return table


def _no_result(value: object) -> Outcome:
    if isinstance(value, DataFrameGroupBy | SeriesGroupBy | Resampler | Rolling):
        return {"kind": "no_result", "holds": "grouped"}
    return {"kind": "no_result", "holds": "uncalled"} if callable(value) else {"kind": "no_result"}


def _has_unnamed_labels(index: Index) -> bool:
    return all(name is None for name in index.names) and not is_integer_dtype(index)


def _as_pandas(value: object) -> DataFrame | Series | None:
    """None for what holds no data, such as a function or a groupby that was never aggregated."""
    match value:
        case None | DataFrame() | Series():
            return value
        case Index() if value.nlevels > 1:
            return value.to_frame(index=False)
        case ndarray(ndim=0):
            return Series([value[()]])
        case Index() | ExtensionArray() | ndarray(ndim=1) | range():
            return Series(value)
        case ndarray(ndim=2):
            return DataFrame(value)
        case dict():
            return DataFrame(value if any(map(is_list_like, value.values())) else [value])
        case [dict(), *rest] if all(isinstance(row, dict) for row in rest):
            return DataFrame(value)
        case list() | tuple() | set() | KeysView() | ValuesView():
            return Series(list(value), dtype=object)
        case _:
            return Series([value]) if is_scalar(value) else None


def _named_index_levels(index: Index) -> list[tuple[object, Series]]:
    return [
        (name, Series(index.get_level_values(level)))
        for level, name in enumerate(index.names)
        if name is not None
    ]


def _value_columns(data: DataFrame | Series) -> list[tuple[object, Series]]:
    if isinstance(data, Series):
        return [(UNNAMED_COLUMN if data.name is None else data.name, data)]
    return list(data.items())


def _cells_within(columns: list[Series], max_chars: int) -> list[list[Cell]] | None:
    """Each column's cells, or None as soon as they hold too much."""
    number_chars = 8
    chars = 0
    converted: list[list[Cell]] = []
    for column in columns:
        cells: list[Cell] = []
        for cell in column_cells(column):
            chars += len(cell) if isinstance(cell, str) else number_chars
            if chars > max_chars:
                return None
            cells.append(cell)
        converted.append(cells)
    return converted
