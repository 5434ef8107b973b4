"""Tracebacks and warnings that show the learner's own lines only."""

from traceback import StackSummary, TracebackException, extract_stack

from .results import Outcome

FILENAME = "<lab>"
MAX_FRAMES = 6
MAX_PART_CHARS = 2000


def error_outcome(error: BaseException) -> Outcome:
    report = TracebackException.from_exception(error, lookup_lines=False, compact=True)
    if isinstance(error, ImportError):
        # Pyodide's notes advise installing the package, which a lab cannot do.
        report.__notes__ = None

    frames = [frame for frame in report.stack if frame.filename == FILENAME]
    parts = [*StackSummary(frames[-MAX_FRAMES:]).format(), *report.format_exception_only()]
    text = "".join(map(_shortened, parts)).rstrip()
    outcome: Outcome = {"kind": "error", "text": text}

    if isinstance(error, SyntaxError) and error.filename == FILENAME and error.lineno:
        outcome["line"] = error.lineno
    elif frames:
        outcome["line"] = frames[-1].lineno
    return outcome


def format_warning(message: object, category: type[Warning], *_: object, **__: object) -> str:
    lines = [frame.lineno for frame in extract_stack() if frame.filename == FILENAME]
    place = f"{FILENAME}:{lines[-1]}: " if lines else ""
    return f"{place}{category.__name__}: {message}\n"


def _shortened(part: str) -> str:
    return part if len(part) <= MAX_PART_CHARS else f"{part[:MAX_PART_CHARS]}…\n"
