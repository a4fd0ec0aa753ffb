"""The Guitar Pro song: header, measures and tracks. All tracks are at concert pitch."""

from dataclasses import replace
from io import BytesIO
from itertools import pairwise

import guitarpro

from scorelark.domain.fretboard import get_part_fretboard
from scorelark.domain.instruments import Clef, Family
from scorelark.domain.midi import CHANNELS_PER_PORT
from scorelark.domain.options import ExportOptions
from scorelark.domain.pitch import Key
from scorelark.domain.revision import Revision
from scorelark.domain.timeline import MeasureSpan
from scorelark.exporters.channels import Channel, assign_channels
from scorelark.exporters.chord_diagrams import find_chord_diagram
from scorelark.exporters.guitar_pro.beats import build_beat, build_chord, convert_to_ascii
from scorelark.exporters.guitar_pro.tracks import TrackSource, split_into_tracks
from scorelark.exporters.layout.metric_grid import build_metric_grid
from scorelark.exporters.layout.model import Measure, PartLayout
from scorelark.exporters.layout.score import lay_out_score
from scorelark.exporters.layout.systems import find_chord_part
from scorelark.exporters.layout.voices import build_exact_rests, lay_out_voices
from scorelark.notation.subdivisions import EIGHTH_TICKS

FORMAT_VERSION = (5, 1, 0)
MAX_TRACK_NAME_LENGTH = 40
MIN_FRET_COUNT = 24
BEAM_GROUP_COUNT = 4


def write_guitar_pro(revision: Revision, options: ExportOptions) -> bytes:
    sources = split_into_tracks(revision)
    notes = sorted((note for source in sources for note in source.notes), key=lambda note: note.start_tick)
    # The format has no pickup measure, so a pickup is padded with rests.
    score = lay_out_score(
        replace(revision, start_tick=0, parts=tuple(source.part for source in sources), notes=tuple(notes))
    )
    song = guitarpro.Song(
        title=convert_to_ascii(options.title),
        music=convert_to_ascii(revision.composer),
        tempoName="",
        tempo=round(score.tempo_mark.quarters_per_minute),
        key=convert_key(revision.key_changes[0].key),
        measureHeaders=[build_header(measure.span, revision.is_swing) for measure in score.parts[0].measures],
        tracks=[],
    )
    channels = assign_channels(revision.parts)
    for source, layout in zip(sources, score.parts, strict=True):
        track = build_track(song, source, layout, channels[source.original_part.id])
        # Guitar Pro shows one track at a time, so every guitar needs the chord symbols.
        shows_chords = layout is find_chord_part(score) or layout.instrument.family is Family.GUITAR
        for target, measure in zip(track.measures, layout.measures, strict=True):
            fill_measure(target, layout, measure if shows_chords else replace(measure, chords=()), source.staff_index)
        song.tracks.append(track)
    buffer = BytesIO()
    guitarpro.write(song, buffer, version=FORMAT_VERSION)
    return buffer.getvalue()


def convert_key(key: Key) -> guitarpro.KeySignature:
    return guitarpro.KeySignature((key.fifths, int(key.mode == "minor")))


def build_header(span: MeasureSpan, is_swing: bool) -> guitarpro.MeasureHeader:
    meter = span.time_signature
    time_signature = guitarpro.TimeSignature(meter.numerator, guitarpro.Duration(meter.denominator))
    eighth_counts = [(end - start) // EIGHTH_TICKS for start, end in pairwise(build_metric_grid(meter).beat_offsets)]
    if len(eighth_counts) <= BEAM_GROUP_COUNT:
        time_signature.beams = eighth_counts + [0] * (BEAM_GROUP_COUNT - len(eighth_counts))
    return guitarpro.MeasureHeader(
        number=span.number,
        keySignature=convert_key(span.key),
        timeSignature=time_signature,
        tripletFeel=guitarpro.TripletFeel.eighth if is_swing else guitarpro.TripletFeel.none,
    )


def build_track(song: guitarpro.Song, source: TrackSource, layout: PartLayout, channel: Channel) -> guitarpro.Track:
    part, instrument = source.part, layout.instrument
    channel_index = channel.port_index * CHANNELS_PER_PORT + channel.channel_index
    frets = [note.string_fret.fret for note in source.notes if note.string_fret]
    clef_code = 12 if instrument.clefs[source.staff_index] is Clef.BASS else 0
    return guitarpro.Track(
        song,
        number=len(song.tracks) + 1,
        name=convert_to_ascii(part.display_name, MAX_TRACK_NAME_LENGTH),
        strings=[guitarpro.GuitarString(number, pitch) for number, pitch in enumerate(part.tuning, 1)],
        fretCount=max([MIN_FRET_COUNT, *frets]),
        offset=part.capo,
        isPercussionTrack=instrument.is_drums,
        indicateTuning=part.has_tab,
        port=channel.port_index + 1,
        channel=guitarpro.MidiChannel(channel_index, channel_index, instrument.midi_program),
        settings=guitarpro.TrackSettings(tablature=part.has_tab, diagramList=part.has_tab),
        clefTranspose=clef_code,
        clefTransposeSecondary=clef_code,
    )


def fill_measure(target: guitarpro.Measure, layout: PartLayout, measure: Measure, staff_index: int) -> None:
    has_diagrams = layout.part.has_tab and layout.instrument.family is Family.GUITAR
    for voice in lay_out_voices(layout.instrument, measure, measure.staves[staff_index]):
        target_voice = target.voices[voice.number - 1]
        events = build_exact_rests(measure) if voice.events[0].is_measure_rest else voice.events
        for event in events:
            beat = build_beat(target_voice, event)
            symbols = [chord.symbol for chord in measure.chords if event.offset <= chord.offset < event.end_offset]
            if symbols and voice.number == 1:
                diagram = find_chord_diagram(symbols[0], get_part_fretboard(layout.part)) if has_diagrams else None
                beat.effect.chord = build_chord(symbols, diagram, len(layout.part.tuning))
            target_voice.beats.append(beat)
    second_voice = target.voices[1]
    if second_voice.isEmpty:  # Readers expect one empty beat in an unused voice, and alphaTab fails without it.
        second_voice.beats.append(guitarpro.Beat(second_voice, status=guitarpro.BeatStatus.empty))
