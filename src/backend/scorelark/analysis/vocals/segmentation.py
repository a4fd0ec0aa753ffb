"""Conversion of a pitch contour to one note for each sung pitch."""

import numpy as np
from swift_f0 import PitchResult, segment_notes

from scorelark.analysis.onsets import convert_to_velocities
from scorelark.analysis.vocals.contour import convert_hz_to_pitch, find_frames
from scorelark.domain.performance import PerformedNote


def segment_contour(contour: PitchResult, tuning_semitones: float) -> tuple[PerformedNote, ...]:
    segments = segment_notes(contour)
    if not segments:
        return ()
    pitches = convert_hz_to_pitch(np.array([segment.pitch_hz for segment in segments])) - tuning_semitones
    frame_ranges = [find_frames(segment.start, segment.end) for segment in segments]
    levels_db = np.array([contour.loudness_db[frames].max() for frames in frame_ranges], np.float32)
    velocities = convert_to_velocities(10 ** (levels_db / 20))
    return tuple(
        PerformedNote(
            round(pitch),
            segment.start,
            segment.end - segment.start,
            int(velocity),
            float(contour.confidence[frames].mean()),
        )
        for segment, pitch, velocity, frames in zip(segments, pitches, velocities, frame_ranges, strict=True)
    )
