"""Here `int` means 32 bits to numpy, so a column would overflow where a desktop's does not."""

from collections.abc import Callable
from functools import wraps

import numpy as np
import pandas as pd


def _widened(dtype: object) -> object:
    if isinstance(dtype, dict):
        return {column: _widened(wanted) for column, wanted in dtype.items()}
    is_plain_int = dtype is int or (isinstance(dtype, str) and dtype == "int")
    return "int64" if is_plain_int else dtype


def _widening(astype: Callable[..., object]) -> Callable[..., object]:
    @wraps(astype)
    def cast(self: object, dtype: object, *args: object, **options: object) -> object:
        return astype(self, _widened(dtype), *args, **options)

    return cast


def _storing_wide(store: Callable[..., None]) -> Callable[..., None]:
    """For `df["flag"] = np.where(…, 1, 0)` and `assign`."""

    @wraps(store)
    def store_wide(self: pd.DataFrame, key: object, values: object) -> None:
        is_narrow = isinstance(values, np.ndarray) and values.dtype == np.int32
        store(self, key, values.astype("int64") if is_narrow else values)

    return store_wide


def cast_int_to_64_bits() -> None:
    pd.DataFrame.__setitem__ = _storing_wide(pd.DataFrame.__setitem__)
    for container in (pd.DataFrame, pd.Series, pd.Index):
        container.astype = _widening(container.astype)
