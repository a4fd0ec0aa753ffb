"""Recorded speech and sound effects, from Debian packages."""

from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path

from training.data.bank import Split
from training.data.splits import compute_name_split

DIALOGUE_PATTERN = "games/fillets-ng/sound/*/??/*.ogg"
"""Czech and Dutch actors, from fillets-ng-data-cs and fillets-ng-data-nl."""
NARRATION_PATTERN = "tuxpaint/stamps/**/*_desc_??.ogg"
"""Short descriptions in twelve languages, from tuxpaint-stamps-default."""
EFFECT_PATTERNS = (
    *(f"tuxpaint/stamps/{topic}/**/*.ogg" for topic in ("animals", "household", "naturalforces", "town", "vehicles")),
    *(f"scratch/Media/Sounds/{topic}/*" for topic in ("Animal", "Effects", "Human")),
)


@dataclass(frozen=True)
class SoundSources:
    speakers: list[list[Path]]
    """The utterances of each scene or narrator."""
    effects: list[Path]


def find_sound_sources(share_directory: Path, split: Split) -> SoundSources:
    """List one split of the files under `share_directory`, which is /usr/share where the packages are installed."""
    speakers = defaultdict(list)
    for file in sorted(share_directory.glob(DIALOGUE_PATTERN)):
        speakers[file.parent.parent.name + file.parent.name].append(file)
    for file in sorted(share_directory.glob(NARRATION_PATTERN)):
        topic = file.relative_to(share_directory).parts[2]
        speakers[topic + file.stem[-2:]].append(file)
    effects = sorted(file for pattern in EFFECT_PATTERNS for file in share_directory.glob(pattern))
    return SoundSources(
        [files for name, files in speakers.items() if compute_name_split(name) is split],
        [file for file in effects if "_desc" not in file.stem and compute_name_split(file.name) is split],
    )
