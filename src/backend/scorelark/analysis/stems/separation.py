"""One stereo stem for each part."""

from collections.abc import Iterator, Sequence

import numpy as np

from scorelark.analysis.inference import FloatArray
from scorelark.analysis.stems.division import divide_group
from scorelark.analysis.stems.filtering import filter_mix
from scorelark.analysis.stems.groups import StemGroup, get_stem_group
from scorelark.analysis.stems.masks import GroupMasks, predict_group_masks
from scorelark.analysis.transcription import PartTranscription
from scorelark.audio.samples import StereoSamples

MASK_FLOOR = 1e-6


def separate_stems(
    samples: StereoSamples, part_transcription: PartTranscription, part_ids: Sequence[str]
) -> Iterator[tuple[str, StereoSamples]]:
    """Yield the stem of each of `part_ids`, one at a time and in no fixed order. An unknown id gets silence.

    The stems of all the transcription's parts add up to `samples`.
    """
    parts = part_transcription.all_parts
    for part_id in part_ids:
        if all(part.id != part_id for part in parts):
            yield part_id, np.zeros_like(samples)
        elif len(parts) == 1:
            yield part_id, samples
    if len(parts) == 1:
        return
    group_masks = part_transcription.group_masks or predict_group_masks(samples, parts)
    present_groups = sorted({get_stem_group(part.instrument) for part in parts})
    for group in sorted({get_stem_group(part.instrument) for part in parts if part.id in part_ids}):
        members = [part for part in parts if get_stem_group(part.instrument) is group]
        mask = compute_group_mask(group_masks, group, present_groups)
        shares = divide_group(mask[:, 0] * group_masks.magnitudes, members)
        for part, share in zip(members, shares, strict=True):
            if part.id in part_ids:
                yield part.id, filter_mix(samples, group_masks, mask * share[:, None])


def compute_group_mask(group_masks: GroupMasks, group: StemGroup, present_groups: Sequence[StemGroup]) -> FloatArray:
    """Return the mask of `group`, normalized. A group with no part gives its sound to `OTHER`, or else to all."""
    has_other_part = StemGroup.OTHER in present_groups
    absent_groups = [other for other in StemGroup if has_other_part and other not in present_groups]
    mask = group_masks.sum_masks([group, *absent_groups] if group is StemGroup.OTHER else [group])
    total_mask = group_masks.sum_masks([*present_groups, *absent_groups])
    return np.asarray((mask + MASK_FLOOR) / (total_mask + len(present_groups) * MASK_FLOOR), np.float32)
