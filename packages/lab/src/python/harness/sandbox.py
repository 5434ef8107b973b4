"""Takes away what a lab cannot offer, and what a restored heap could not undo."""

import asyncio
import builtins
import io
import sys
from typing import NoReturn

JAVASCRIPT_BRIDGES = {"js", "pyodide", "pyodide_js"}


def refuse_input(prompt: object = "") -> NoReturn:
    raise OSError("input() is not available")


def seal() -> None:
    builtins.input = refuse_input
    sys.stdin = io.StringIO()

    # Pyodide's event loop would call back from JavaScript after the run has ended.
    asyncio.set_event_loop_policy(None)
    asyncio._set_running_loop(None)

    for name in [*JAVASCRIPT_BRIDGES, *sys.modules]:
        if name.partition(".")[0] in JAVASCRIPT_BRIDGES:
            sys.modules[name] = None
