import re
from collections.abc import Mapping
from typing import Any
from xml.etree import ElementTree

from rest_framework.renderers import BaseRenderer, JSONRenderer

# XML 1.0 cannot represent these, even as character references.
INVALID_XML_CHARACTER_PATTERN = re.compile("[^\t\n\r\x20-\ud7ff\ue000-\ufffd\U00010000-\U0010ffff]")
REPLACEMENT_CHARACTER = "\ufffd"
ITEM_TAGS_BY_LIST_TAG = {
    "attributes": "attribute",
    "endpoints": "endpoint",
    "errors": "error",
    "formats": "format",
    "service_request_updates": "request_update",
    "service_requests": "request",
    "services": "service",
}


def build_element(tag: str, value: Any) -> ElementTree.Element:
    element = ElementTree.Element(tag)
    if isinstance(value, dict):
        element.extend(build_element(key, child) for key, child in value.items())
    elif isinstance(value, list):
        element.extend(build_element(ITEM_TAGS_BY_LIST_TAG[tag], item) for item in value)
    elif isinstance(value, bool):
        element.text = str(value).lower()
    elif value is not None:
        element.text = INVALID_XML_CHARACTER_PATTERN.sub(REPLACEMENT_CHARACTER, str(value))
    return element


class Open311XmlRenderer(BaseRenderer):
    """`data` is `{root tag: content}`."""

    media_type = "text/xml"
    format = "xml"

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        [(root_tag, content)] = data.items()
        root = build_element(root_tag, content)
        return bytes(ElementTree.tostring(root, encoding="utf-8", xml_declaration=True))


class Open311JsonRenderer(JSONRenderer):
    """`data` is `{root tag: content}`, and JSON has only the content."""

    charset = "utf-8"

    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        [content] = data.values()
        return bytes(super().render(content))
