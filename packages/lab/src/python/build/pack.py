"""Packs the standard library, the wheels and the harness, with their source compiled to bytecode."""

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
    # Every native module that ships is linked at the start, and no lab has a use for these.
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


def write_pack(name: str, files: dict[str, bytes]) -> None:
    index = [(path, len(content)) for path, content in files.items()]
    (BUILD / f"{name}.json").write_text(json.dumps(index))
    (BUILD / f"{name}.bin").write_bytes(b"".join(files.values()))


def main() -> None:
    files = dict(compiled(path, content) for path, content in source_files())
    native = {path: content for path, content in files.items() if path.endswith(".so")}
    write_pack("native", native)
    # A native module is linked ahead, and needs only an empty file for `import` to find.
    write_pack("library", files | dict.fromkeys(native, b""))


main()
