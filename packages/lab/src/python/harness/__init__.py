"""What the worker calls. Nothing here tidies up after a run: the worker restores the heap."""

import gc

# Importing pandas makes many objects and no garbage, so collecting would only cost time.
gc.disable()

from .execute import run
from .integers import cast_int_to_64_bits
from .sandbox import seal
from .tables import add_table, drop_tables
from .warming import warm_up

__all__ = ["add_table", "drop_tables", "run", "warm_up"]

cast_int_to_64_bits()
seal()
gc.freeze()
gc.enable()
