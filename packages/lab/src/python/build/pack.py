"""Packs the standard library, the wheels and the harness into one file, as bytecode."""

import json
import marshal
import re
from collections.abc import Iterator
from importlib.util import MAGIC_NUMBER
from pathlib import Path
from zipfile import ZipFile

BUILD = Path("/build")
STDLIB_ARCHIVE = Path("/lib/python313.zip")
STDLIB = "/lib/python3.13"
SITE_PACKAGES = f"{STDLIB}/site-packages"

LEFT_OUT = re.compile(
    r"""
      /tests/ | /conftest\.py$ | \.dist-info/
    | ^numpy/(f2py|_pyinstaller|random/_examples)/
    | \.(pyi|pxd|pyx|h|c|a)$
    # Every native module that ships is loaded at the start, and no lab has a use for these.
    | /(lapack_lite|sas|byteswap)\.[^/]+\.so$
    """,
    re.VERBOSE,
)

type File = tuple[str, bytes]


def unzip(archive: Path, folder: str) -> Iterator[File]:
    with ZipFile(archive) as files:
        for entry in files.infolist():
            if not entry.is_dir() and not LEFT_OUT.search(entry.filename):
                yield f"{folder}/{entry.filename}", files.read(entry)


def source_files() -> Iterator[File]:
    yield from unzip(STDLIB_ARCHIVE, STDLIB)
    for wheel in sorted((BUILD / "wheels").iterdir()):
        yield from unzip(wheel, SITE_PACKAGES)
    for module in sorted((BUILD / "harness").iterdir()):
        yield f"{SITE_PACKAGES}/_harness/{module.name}", module.read_bytes()


def compiled(path: str, content: bytes) -> File:
    if not path.endswith(".py"):
        return path, content
    code = compile(content, path, "exec", dont_inherit=True)
    # The rest of the header describes a source file, and none ships.
    return f"{path}c", MAGIC_NUMBER + bytes(12) + marshal.dumps(code)


def main() -> None:
    files = dict(compiled(path, content) for path, content in source_files())
    sizes = [(path, len(content)) for path, content in files.items()]
    (BUILD / "library.bin").write_bytes(b"".join(files.values()))
    (BUILD / "sizes.json").write_text(json.dumps(sizes))


main()
