from dataclasses import replace

import pytest

from scorelark.exporters.layout.score import lay_out_score
from scorelark.exporters.layout.voices import lay_out_voices, merge_voices
from tests.exporters.builders import build_exact_revision, parse_notes


def lay_out_first_measure(notes, meter="4/4", instrument="flute", **fields):
    layout = lay_out_score(build_exact_revision({instrument: notes}, meter, **fields)).parts[0]
    return lay_out_voices(layout.instrument, layout.measures[0], layout.measures[0].staves[0])


def describe_event(event):
    """Give `4.` for a dotted quarter, `~` for a tie, `r` for a rest, `s` for a hidden one and `3(` for a triplet."""
    prefix = f"{event.tuplet.actual_count}(" if event.starts_tuplet else ""
    kind = "" if event.noteheads else "s" if event.is_hidden else "r"
    tie = "~" * any(notehead.starts_tie for notehead in event.noteheads)
    return f"{prefix}{kind}{event.value.denominator}{'.' * event.value.is_dotted}{tie}{')' * event.stops_tuplet}"


def describe_voice(voice):
    return " ".join(map(describe_event, voice.events))


def describe_beams(voice):
    symbols = {"begin": "[", "continue": "-", "end": "]"}
    return "".join(symbols[event.beams[0]] if event.beams else "." for event in voice.events)


@pytest.mark.parametrize(
    ("meter", "line", "expected"),
    [
        ("4/4", "C5:1 C5:2 C5:1", "4 2 4"),
        ("4/4", "C5:1 C5:3", "4 2."),
        ("4/4", "C5:3/2 C5:3/2 C5:1", "4. 8~ 4 4"),
        ("4/4", "C5:1/2 C5:1*3 C5:1/2", "8 4 8~ 8 4 8"),
        ("4/4", "C5:1/2 C5:7/2", "8 4.~ 2"),
        ("4/4", "C5:5/2 C5:3/2", "2~ 8 4."),
        ("4/4", "C5:3/4*4 C5:1", "8. 16~ 8 8~ 16 8. 4"),
        ("4/4", "C5:1/4*2 C5:1 C5:1/2 C5:2", "16 16 8~ 8 8 2"),
        ("3/4", "C5:3/2*2", "4. 8~ 4"),
        ("6/8", "C5:3/2*2", "4. 4."),
        ("6/8", "C5:1*3", "4 8~ 8 4"),
        ("6/8", "C5:3/4*2 C5:3/2", "8. 8. 4."),
        ("9/8", "C5:9/2", "2.~ 4."),
        ("12/8", "C5:6", "1."),
        ("5/4", "C5:5", "2.~ 2"),
        ("7/8", "C5:7/2", "2~ 4."),
    ],
)
def test_values_and_ties_show_the_beat(meter, line, expected):
    assert describe_voice(lay_out_first_measure(line, meter)[0]) == expected


@pytest.mark.parametrize(
    ("meter", "line", "expected"),
    [
        ("4/4", "C5:1/2", "8 r8 r4 r2"),
        ("4/4", "C5:1 r:2 C5:1", "4 r4 r4 4"),
        ("4/4", "r:7/2 C5:1/2", "r2 r4 r8 8"),
        ("4/4", "C5:1/2 r:1 C5:1/2 C5:2", "8 r8 r8 8 2"),
        ("3/4", "C5:1", "4 r4 r4"),
        ("6/8", "C5:1/2", "8 r8 r8 r4."),
        ("6/8", "r:5/2 C5:1/2", "r4. r4 8"),
    ],
)
def test_rests_are_merged_and_never_syncopated(meter, line, expected):
    assert describe_voice(lay_out_first_measure(line, meter)[0]) == expected


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("C5:1/3*3 C5:1", "3(8 8 8) 4"),
        ("r:2/3 C5:4/3", "3(r4 8~) 4"),
        ("C5:1/3", "3(8 r8 r8) r4"),
        ("C5:2/3*3", "3(4 4 4)"),
        ("C5:1/6*6 C5:1", "6(16 16 16 16 16 16) 4"),
        ("C5:1/2 C5:1/6*3 C5:1", "8 3(16 16 16) 4"),
    ],
)
def test_tuplet_groups_are_complete(line, expected):
    assert describe_voice(lay_out_first_measure(line, "2/4")[0]) == expected


@pytest.mark.parametrize(
    ("meter", "line", "expected"),
    [
        ("4/4", "C5:1/2*8", "[--][--]"),
        ("4/4", "C5:1/2*2 C5:1/4*4 C5:2", "[][--]."),
        ("4/4", "r:1/2 C5*3 C5:2", "..[]."),
        ("4/4", "C5:1/4 r C5:1/2 C5:3", "[.]."),
        ("3/4", "C5:1/2*6", "[----]"),
        ("6/8", "C5:1/2*6", "[-][-]"),
        ("7/8", "C5:1/2*7", "[][][-]"),
    ],
)
def test_beams_follow_the_meter(meter, line, expected):
    assert describe_beams(lay_out_first_measure(line, meter)[0]) == expected


def test_a_sixteenth_after_a_dotted_eighth_hooks_backward():
    events = lay_out_first_measure("C5:3/4 C5:1/4")[0].events

    assert events[1].beams == ("end", "backward hook")


def test_a_pickup_has_no_leading_rests():
    assert describe_voice(lay_out_first_measure("r:5/2 C5:1/2 C5:1 C5:4", start_tick=1200)[0]) == "8 4"


def test_overlapping_notes_of_one_voice_are_sliced_with_ties():
    voice = lay_out_first_measure([*parse_notes("C5:2"), *parse_notes("r:1 E5:3")])[0]

    assert [[head.id for head in event.noteheads] for event in voice.events] == [["n1"], ["n1_480", "n2"], ["n2_480"]]


def test_two_voices_have_opposite_stems():
    voices = lay_out_first_measure([*parse_notes("E5:1*4"), *parse_notes("C5:4", voice=2)], instrument="piano")

    assert [voice.stem_direction for voice in voices] == ["up", "down"]


def test_a_second_voice_shows_only_the_rest_before_its_entry():
    voices = lay_out_first_measure([*parse_notes("E5:4"), *parse_notes("r:3/2 C5:1/2", voice=2)], instrument="piano")

    assert describe_voice(voices[1]) == "s4 r8 8 s2"


def test_drum_hits_fill_their_beat_without_ties():
    notes = [replace(note, duration_ticks=1200) for note in parse_notes("C2:1 D2:1/2 C2")]

    voices = lay_out_first_measure(notes, instrument="drums")

    assert [describe_voice(voice) for voice in voices] == ["r4 4 r2", "4 r8 8 r2"]


def test_tab_merges_two_voices_into_the_rhythm_of_their_attacks():
    notes = [*parse_notes("r:1 E4:3"), *parse_notes("A2:2 A2", voice=2)]
    layout = lay_out_score(build_exact_revision({"acoustic_guitar": notes})).parts[0]
    measure = layout.measures[0]

    voices = lay_out_voices(layout.instrument, measure, merge_voices(measure.staves[0]))

    assert [describe_voice(voice) for voice in voices] == ["4 4 2"]
