"""The one way in which the MusicXML and MEI writers add an element."""

from collections.abc import Mapping
from typing import TypeAlias

from lxml import etree

Element: TypeAlias = etree._Element


def add_element(
    parent: Element, tag: str, text: str | int | None = None, attributes: Mapping[str, str | int | None] | None = None
) -> Element:
    """Append a child to `parent`, omitting the attributes whose value is None."""
    element = etree.SubElement(parent, tag)
    if text is not None:
        element.text = str(text)
    if attributes:
        for name, value in attributes.items():
            if value is not None:
                element.set(name, str(value))
    return element
