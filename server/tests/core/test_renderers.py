import json

from deskbell.core.renderers import CamelCaseJSONRenderer


def test_nested_keys_are_converted_and_values_are_kept():
    rendered = CamelCaseJSONRenderer().render({"next_page": [{"e164": "a_b", "is_read": None}]})

    assert json.loads(rendered) == {"nextPage": [{"e164": "a_b", "isRead": None}]}
