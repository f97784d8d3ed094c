"""CSV that a spreadsheet opens without changing or evaluating its text."""

import csv
import io
import re
from collections.abc import Iterable

# Without it Excel decodes the file as Windows-1252.
BYTE_ORDER_MARK = "\ufeff"

# A leading apostrophe is escaped too, so that a program can always remove exactly one.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "'")
# A spreadsheet drops leading zeros and digits after the 15th, and reads 12E3 as 12000.
LOSSY_NUMBER_PATTERN = re.compile(r"0\d+|\d{16,}|\d+[eE]\d+")


def escape_text(text: str) -> str:
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) or LOSSY_NUMBER_PATTERN.fullmatch(text) else text


def format_cell(value: object) -> object:
    if isinstance(value, bool):
        return "true" if value else "false"
    return escape_text(value) if isinstance(value, str) else value


def format_csv(rows: Iterable[Iterable[object]]) -> str:
    output = io.StringIO()
    csv.writer(output).writerows(map(format_cell, row) for row in rows)
    return output.getvalue()
