"""The viewer's form of a score: self-contained MusicXML documents of a few measures each.

A chunk has every part, and a part with TAB appears twice: as `p1` and as `p1_tab`. Chord symbols and the
tempo mark are on every part, so that they survive whichever parts the viewer hides.
"""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from math import ceil

from lxml import etree

from scorelark.domain.revision import Revision
from scorelark.domain.timeline import list_measures
from scorelark.exporters.layout.model import ScoreLayout
from scorelark.exporters.layout.score import lay_out_score
from scorelark.exporters.layout.systems import TAB_ID_SUFFIX, WrittenStaff, list_written_staves
from scorelark.exporters.musicxml.document import add_parts, create_root
from scorelark.exporters.musicxml.written_part import WrittenPart

MEASURES_PER_CHUNK = 4


@dataclass(frozen=True, slots=True)
class Chunk:
    index: int
    first_measure_index: int
    measure_count: int
    music_xml: str


def count_chunks(revision: Revision) -> int:
    return ceil(len(list_measures(revision)) / MEASURES_PER_CHUNK)


def write_chunks(revision: Revision, chunk_indices: Iterable[int]) -> list[Chunk]:
    """Write the chunks at `chunk_indices`, skipping the indices that the revision does not have."""
    score = lay_out_score(revision)
    groups = [[part] for part in list_written_parts(score)]
    chunks = []
    for chunk_index in chunk_indices:
        if measure_indices := get_measure_indices(score, chunk_index):
            root = create_root()
            add_parts(root, groups, measure_indices)
            music_xml = etree.tostring(root, encoding="UTF-8", xml_declaration=True).decode()
            chunks.append(Chunk(chunk_index, measure_indices.start, len(measure_indices), music_xml))
    return chunks


def find_changed_chunks(old_revision: Revision, new_revision: Revision) -> list[int]:
    """Return the indices of the chunks of `new_revision` that may differ; every other chunk is identical in both."""
    old_score, new_score = lay_out_score(old_revision), lay_out_score(new_revision)
    return [
        index
        for index in range(count_chunks(new_revision))
        if collect_chunk_inputs(old_score, index) != collect_chunk_inputs(new_score, index)
    ]


def get_measure_indices(score: ScoreLayout, chunk_index: int) -> range:
    first_index = chunk_index * MEASURES_PER_CHUNK
    return range(max(0, first_index), min(first_index + MEASURES_PER_CHUNK, len(score.parts[0].measures)))


def collect_chunk_inputs(score: ScoreLayout, chunk_index: int) -> list[object]:
    """Return all the values that the MusicXML of a chunk is a function of."""
    inputs: list[object] = [score.tempo_mark] if chunk_index == 0 else []
    for layout in score.parts:
        inputs += [layout.part, layout.instrument]
        inputs += [layout.measures[index] for index in get_measure_indices(score, chunk_index)]
    return inputs


def list_written_parts(score: ScoreLayout) -> list[WrittenPart]:
    parts = []
    for layout in score.parts:
        staves = tuple(staff for staff in list_written_staves(layout) if not staff.is_tab)
        part = WrittenPart(
            id=layout.part.id, layout=layout, staves=staves, tempo_mark=score.tempo_mark, is_for_viewer=True
        )
        parts.append(part)
        if layout.part.has_tab:
            parts.append(replace(part, id=part.id + TAB_ID_SUFFIX, staves=(WrittenStaff(1, 0, is_tab=True),)))
    return parts
