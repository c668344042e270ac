"""Writes down what Whisper hears in some clips, as one line of JSON for each group of them."""

import argparse
import json
from collections.abc import Iterator

import numpy as np
from faster_whisper import WhisperModel, decode_audio
from numpy.typing import NDArray

SAMPLE_RATE = 16_000
# Whisper always works through 30 seconds, so a group costs little more than one clip.
WINDOW = 28 * SAMPLE_RATE
GAP = SAMPLE_RATE // 4


def grouped(files: list[str], most: int) -> Iterator[list[NDArray[np.float32]]]:
    group: list[NDArray[np.float32]] = []
    for file in files:
        clip = np.pad(decode_audio(file, SAMPLE_RATE), GAP)
        if len(group) == most or (group and sum(map(len, group)) + len(clip) > WINDOW):
            yield group
            group = []
        group.append(clip)
    yield group


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("model")
    parser.add_argument("language")
    parser.add_argument("most", type=int, help="the most clips in a group")
    parser.add_argument("files", nargs="+")
    options = parser.parse_args()
    model = WhisperModel(options.model, "cpu", compute_type="int8", cpu_threads=1)
    for group in grouped(options.files, options.most):
        segments, _ = model.transcribe(
            np.concatenate(group),
            language=options.language,
            beam_size=1,
            best_of=1,
            # The later temperatures are retries, for when Whisper loops.
            temperature=(0, 0.3, 0.6),
            log_prob_threshold=None,
            no_speech_threshold=None,
            max_new_tokens=160,
            without_timestamps=True,
        )
        text = " ".join(segment.text for segment in segments)
        print(json.dumps({"clips": len(group), "text": text}))


if __name__ == "__main__":
    main()
