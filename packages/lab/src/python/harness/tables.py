"""Turns the Arrow buffers that columns.ts hands over into DataFrames."""

import gc
import json
import zlib
from typing import Any, NotRequired, TypedDict

import numpy as np
import pandas as pd
from pyodide.ffi import JsProxy

type SourceColumn = dict[str, Any]


class RowOrder(TypedDict):
    kind: str
    seed: NotRequired[int]


_tables: dict[str, dict[str, pd.DataFrame]] = {}


def add_table(name: str, data: JsProxy, twin: JsProxy) -> None:
    _tables[name] = {"data": _frame(data.to_py()), "twin": _frame(twin.to_py())}


def drop_tables() -> None:
    _tables.clear()
    gc.collect()


def tables_for(variant: str, order: RowOrder | None, used: list[str]) -> dict[str, pd.DataFrame]:
    frames = {name: table[variant] for name, table in _tables.items()}
    return frames | {name: _reordered(name, frames[name], order) for name in used}


def _reordered(name: str, frame: pd.DataFrame, order: RowOrder | None) -> pd.DataFrame:
    if order is None:
        return frame
    if order["kind"] == "reversed":
        positions = np.arange(len(frame))[::-1]
    else:
        seed = [order["seed"], zlib.crc32(name.encode())]
        positions = np.random.default_rng(seed).permutation(len(frame))
    return frame.take(positions).reset_index(drop=True)


def _frame(columns: list[SourceColumn]) -> pd.DataFrame:
    return pd.DataFrame({column["name"]: _column(column) for column in columns})


def _column(column: SourceColumn) -> np.ndarray:
    if column["kind"] == "object":
        labels = np.fromiter(json.loads(column["labels"]), dtype=object)
        return labels[np.asarray(column["codes"])]
    no_rows = {"length": 0, "values": np.empty(0, "int64"), "validity": None}
    values = np.concatenate([_chunk(column, **chunk) for chunk in column["chunks"] or [no_rows]])
    return _in_nanoseconds(values) if column["kind"] == "datetime" else values


def _chunk(
    column: SourceColumn, length: int, values: memoryview, validity: memoryview | None
) -> np.ndarray:
    decoded, missing = _decode(column, values)
    if validity is None:
        return decoded[:length]
    return np.where(_bits(validity)[:length], decoded[:length], missing)


def _decode(column: SourceColumn, buffer: memoryview) -> tuple[np.ndarray, object]:
    """A buffer's values, and what stands for NULL among them."""
    values = np.asarray(buffer)
    match column["kind"]:
        case "integer":
            return values.astype("int64"), np.nan
        case "decimal":
            return _unscaled(buffer, column["bytes"]) / 10.0 ** column["scale"], np.nan
        case "boolean":
            return _bits(buffer), None
        case "datetime":
            return values.astype(f"datetime64[{column['unit']}]"), np.datetime64("NaT")
        case "time":
            return pd.to_datetime(values, unit=column["unit"]).time, None
        case _:
            return values.astype("float64"), np.nan


def _bits(buffer: memoryview) -> np.ndarray:
    return np.unpackbits(np.frombuffer(buffer, "uint8"), bitorder="little").view(bool)


def _unscaled(buffer: memoryview, width: int) -> np.ndarray:
    if width <= 8:
        return np.frombuffer(buffer, f"<i{width}")
    low, high = np.frombuffer(buffer, "int64").reshape(-1, width // 8).T[:2]
    # The low word is read as signed, which keeps every 64-bit value exact.
    return low + (high + (low < 0)) * 2.0**64


def _in_nanoseconds(values: np.ndarray) -> np.ndarray:
    """Nanoseconds end in the year 2262, so a column with 9999-12-31 keeps its own unit."""
    beyond = (values < np.datetime64("1677-09-22")) | (values > np.datetime64("2262-04-11"))
    return values if beyond.any() else values.astype("datetime64[ns]")
