"""Runs a learner's code and answers with a RunOutcome, as JSON."""

import ast
import builtins
import linecache
import random
import sys
import warnings
from json import dumps, loads
from types import ModuleType

import numpy as np
import pandas as pd

from .errors import FILENAME, error_outcome, format_warning
from .printing import CappedOutput
from .results import Limits, Outcome, result_outcome
from .tables import tables_for


def run(request_json: str) -> str:
    request = loads(request_json)
    limits: Limits = request["limits"]
    tables = tables_for(request["variant"], request.get("rowOrder"), request["used"])

    main = sys.modules["__main__"] = ModuleType("__main__")
    vars(main).update(tables, pd=pd, np=np)
    output = sys.stdout = sys.stderr = CappedOutput(limits["maxOutputChars"])
    warnings.formatwarning = format_warning
    # The restored heap would repeat its random numbers, and an unseeded solution look fair.
    random.seed()
    np.random.seed()

    outcome: Outcome
    try:
        outcome = result_outcome(_evaluate(request["code"], vars(main)), limits)
        if "result" in vars(main) and main.result is None:
            outcome["holds"] = "none"
    except MemoryError:
        vars(main).clear()
        outcome = {"kind": "out_of_memory"}
    except BaseException as error:
        outcome = error_outcome(error)

    if output.parts:
        outcome["printed"] = {"text": "".join(output.parts), "truncated": output.truncated}
    return dumps(outcome, separators=(",", ":"))


def _evaluate(code: str, namespace: dict[str, object]) -> object:
    """The variable `result`, or else the value of the last statement if it is an expression."""
    lines = [f"{line}\n" for line in code.replace("\r\n", "\n").split("\n")]
    linecache.cache[FILENAME] = (len(code), None, lines, FILENAME)
    program = ast.parse(code, FILENAME)
    ends_in_expression = program.body and isinstance(program.body[-1], ast.Expr)
    last = ast.Expression(program.body.pop().value) if ends_in_expression else "None"
    statements = compile(program, FILENAME, "exec")
    expression = compile(last, FILENAME, "eval")

    original_builtins = vars(builtins).copy()
    try:
        exec(statements, namespace)
        value = eval(expression, namespace)
    finally:
        # The harness needs them to read the result.
        builtins.__dict__.update(original_builtins)
    return namespace.get("result", value)
