from dataclasses import replace

from scorelark.domain.instruments import Mode
from scorelark.domain.options import TranscriptionOptions
from scorelark.domain.timeline import list_measures
from scorelark.notation.notating import notate_performance
from tests.support.factories import build_performance, build_performed_part, build_revision, notate_parts


def test_an_upbeat_is_a_short_measure_numbered_zero():
    pickup = list_measures(build_revision({"flute": "G4:1 C5:3"}, meter="3/4", pickup_beats=1))[0]

    assert (pickup.number, pickup.end_tick - pickup.start_tick) == (0, 480)


def test_leading_silence_gives_no_empty_measure():
    assert len(list_measures(build_revision({"flute": "r:8 C5:4"}))) == 1


def test_an_irregular_downbeat_spacing_is_a_meter_change():
    performance = build_performance(build_performed_part("flute", "C5:1*14"))
    beat_grid = replace(performance.beat_grid, downbeat_indices=(0, 4, 6, 10))

    revision = notate_performance(replace(performance, beat_grid=beat_grid), TranscriptionOptions(Mode.MULTI))

    assert [str(measure.time_signature) for measure in list_measures(revision)] == ["4/4", "2/4", "4/4", "4/4"]


def test_parts_are_in_score_order():
    revision = build_revision({"cello": "C3:4", "trumpet": "C5:4", "flute": "C6:4"})

    assert [part.instrument for part in revision.parts] == ["flute", "trumpet", "cello"]


def test_the_higher_of_two_violins_is_the_first():
    revision = notate_parts(build_performed_part("violin", "C4:4"), build_performed_part("violin", "C6:4"))

    assert [(part.id, part.display_name) for part in revision.parts] == [("p2", "Violin 1"), ("p1", "Violin 2")]


def test_a_phrase_below_the_range_moves_up_as_a_whole():
    revision = build_revision({"flute": "G3:1 A3 C4 E4"})

    assert [note.pitch_midi for note in revision.notes] == [67, 69, 72, 76]


def test_the_piano_of_a_trio_is_below_the_strings():
    revision = build_revision({"piano": "C4:4", "cello": "C3:4", "violin": "C5:4"})

    assert [part.instrument for part in revision.parts] == ["violin", "cello", "piano"]
