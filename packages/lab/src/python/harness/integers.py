"""Here `int` means 32 bits to numpy, so `astype(int)` would overflow where a desktop's does not."""

from collections.abc import Callable
from functools import wraps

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


def cast_int_to_64_bits() -> None:
    for container in (pd.DataFrame, pd.Series, pd.Index):
        container.astype = _widening(container.astype)
