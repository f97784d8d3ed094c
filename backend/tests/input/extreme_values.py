"""Values that break a default JSON parser, validator, encoder or database driver."""

import json

# JSON text, because Python's encoder cannot produce every value.
EXTREME_JSON_VALUES = {
    "NaN": "NaN",
    "negative infinity": "-Infinity",
    "1e999": "1e999",
    "largest float": "1.7976931348623157e308",
    "smallest float": "5e-324",
    "integer above 32 bits": str(2**31),
    "integer above 64 bits": str(2**64),
    "integer above every float": "9" * 400,
    "integer above the parser's digit limit": "9" * 5000,
    "NUL": r'"text with \u0000 inside"',
    "NUL in an address": r'"dana\u0000@example.com"',
    "lone surrogate": r'"text with \ud800 inside"',
    "lone surrogate in an address": r'"dana\udfff@example.com"',
    "NUL as key": r'{"\u0000": 1}',
    "lone surrogate as key": r'{"\ud800": 1}',
    "year 1": '"0001-01-01T00:00:00Z"',
    "year 0 in UTC": '"0001-01-01T00:00:00+23:59"',
    "year 10000 in UTC": '"9999-12-31T23:59:59-23:59"',
    "deep nesting": "[" * 5000 + "]" * 5000,
    "null": "null",
}
EXTREME_KEYS = {"NUL": "\x00", "lone surrogate": "\ud800"}
# Percent-encoded.
EXTREME_URL_VALUES = {
    "NaN": "NaN",
    "1e999": "1e999",
    "integer above 64 bits": str(2**64),
    "integer above the parser's digit limit": "9" * 5000,
    "NUL": "a%00b",
    "lone surrogate": "%ED%A0%80",
    "invalid UTF-8": "%FF",
    "year 1 date": "0001-01-01",
    "year 0 in UTC": "0001-01-01T00:00:00%2B23:59",
}
PLACEHOLDER = "<placeholder>"


def list_placeholder_variants(value):
    """Return `(path, copy)` pairs. Each copy of `value` has PLACEHOLDER at its path."""
    variants = [("", PLACEHOLDER)]
    if isinstance(value, list):
        variants += [(f"/0{path}", [item]) for path, item in list_placeholder_variants(value[0])]
    if isinstance(value, dict):
        variants += [
            (f"/{key}{path}", value | {key: item})
            for key in value
            for path, item in list_placeholder_variants(value[key])
        ]
    return variants


def build_extreme_bodies(valid_body, field_names=()):
    """Return JSON texts by description. Each differs from `valid_body` in one value or one added key.

    `field_names` also names the optional fields that `valid_body` omits.
    """
    templates = dict(list_placeholder_variants(valid_body))
    templates |= {f"/{name}": valid_body | {name: PLACEHOLDER} for name in field_names}
    return {
        f"{value_name} at {path or '/'}": json.dumps(template).replace(json.dumps(PLACEHOLDER), value_text)
        for path, template in templates.items()
        for value_name, value_text in EXTREME_JSON_VALUES.items()
    } | {f"added {key_name} key": json.dumps(valid_body | {key: 1}) for key_name, key in EXTREME_KEYS.items()}
