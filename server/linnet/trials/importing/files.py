import codecs
import gzip
import zlib
from collections.abc import Iterator
from pathlib import Path

import ijson

from linnet.trials.importing.importer import TrialImportError

GZIP_SIGNATURE = b"\x1f\x8b"


def read_study_file(path: Path) -> Iterator[object]:
    """Stream the studies of an API page, {"studies": [...]}, or of a download, [...]."""
    with path.open("rb") as raw_file:
        is_gzipped = raw_file.read(len(GZIP_SIGNATURE)) == GZIP_SIGNATURE
    try:
        with gzip.open(path) if is_gzipped else path.open("rb") as file:
            head = file.read(1024)
            start = len(codecs.BOM_UTF8) if head.startswith(codecs.BOM_UTF8) else 0
            prefix = "item" if head[start:].lstrip().startswith(b"[") else "studies.item"
            file.seek(start)
            yield from ijson.items(file, prefix, use_float=True)
    except (ijson.JSONError, UnicodeError, EOFError, gzip.BadGzipFile, zlib.error) as error:
        cause = str(error).partition("\n")[0]
        raise TrialImportError(f"{path} is not complete, valid JSON: {cause}") from error
