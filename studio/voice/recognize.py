"""Writes down what Whisper hears in some clips, as one line of JSON for each group of them."""

import argparse
import json
from collections.abc import Iterator

import numpy as np
from faster_whisper import WhisperModel, decode_audio
from faster_whisper.audio import pad_or_trim
from faster_whisper.tokenizer import Tokenizer
from numpy.typing import NDArray

SAMPLE_RATE = 16_000
# Whisper always works through this much, so a group costs little more than one clip.
SECONDS = 30
WINDOW = 28 * SAMPLE_RATE
GAP = SAMPLE_RATE // 4
BATCH = 8
TOKENS_A_SECOND = 5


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
    whisper = WhisperModel(options.model, "cpu", compute_type="int8", cpu_threads=1)
    tokenizer = Tokenizer(whisper.hf_tokenizer, True, "transcribe", options.language)
    groups = list(grouped(options.files, options.most))
    for start in range(0, len(groups), BATCH):
        batch = groups[start : start + BATCH]
        spans = [pad_or_trim(np.concatenate(each), SECONDS * SAMPLE_RATE) for each in batch]
        features = np.stack([whisper.feature_extractor(span, padding=0) for span in spans])
        results = whisper.model.generate(
            whisper.encode(features),
            [[*tokenizer.sot_sequence, tokenizer.no_timestamps]] * len(batch),
            beam_size=1,
            # Whisper sometimes loops. The next round hears that group again.
            max_length=2 * TOKENS_A_SECOND * SECONDS,
        )
        for group, result in zip(batch, results, strict=True):
            text = tokenizer.decode(result.sequences_ids[0])
            print(json.dumps({"clips": len(group), "text": text}))


if __name__ == "__main__":
    main()
