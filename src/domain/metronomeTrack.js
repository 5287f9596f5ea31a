import { fromByteArray } from 'base64-js';

const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const MAX_AMPLITUDE = 32_000;
const TRACK_DURATION_MIN = 5;
const WAV_HEADER_BYTE_COUNT = 44;
// Base64 strings can be concatenated when each encodes a multiple of 3 bytes.
// The header reaches 48 bytes with two silent samples, which the last beat omits.
const LEADING_SAMPLE_COUNT = 2;

// Phone speakers are loudest from 1 to 3 kHz.
const SOUNDS = {
  click: {
    durationSec: 0.04,
    getSample: timeSec =>
      Math.tanh(
        4 * Math.exp(-timeSec / 0.007) * Math.sin(2 * Math.PI * 2400 * timeSec),
      ),
  },
  beep: {
    durationSec: 0.09,
    getSample: timeSec =>
      Math.min(1, timeSec / 0.002, (0.09 - timeSec) / 0.015) *
      Math.sin(2 * Math.PI * 1320 * timeSec),
  },
};

const getBeatSampleCount = bpm =>
  3 * Math.round((60 * SAMPLE_RATE_HZ) / bpm / 3);

/** Returns the exact time between two beats of the track for `bpm`. */
export const getBeatIntervalMs = bpm =>
  (1000 * getBeatSampleCount(bpm)) / SAMPLE_RATE_HZ;

const createWavHeader = dataByteCount => {
  const bytes = new Uint8Array(
    WAV_HEADER_BYTE_COUNT + LEADING_SAMPLE_COUNT * BYTES_PER_SAMPLE,
  );
  const view = new DataView(bytes.buffer);
  const writeAscii = (offset, text) =>
    bytes.set(
      Array.from(text, character => character.charCodeAt(0)),
      offset,
    );

  writeAscii(0, 'RIFF');
  view.setUint32(4, WAV_HEADER_BYTE_COUNT - 8 + dataByteCount, true);
  writeAscii(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  writeAscii(36, 'data');
  view.setUint32(40, dataByteCount, true);
  return bytes;
};

const createBeat = ({ durationSec, getSample }, bpm) => {
  const bytes = new Uint8Array(getBeatSampleCount(bpm) * BYTES_PER_SAMPLE);
  const view = new DataView(bytes.buffer);
  for (let index = 0; index < durationSec * SAMPLE_RATE_HZ; index += 1) {
    const sample = MAX_AMPLITUDE * getSample(index / SAMPLE_RATE_HZ);
    view.setInt16(index * BYTES_PER_SAMPLE, Math.round(sample), true);
  }
  return bytes;
};

/** Returns a five-minute mono WAV of whole beats, in base64. */
export const encodeMetronomeTrack = (sound, bpm) => {
  const beat = createBeat(SOUNDS[sound], bpm);
  const beatCount = bpm * TRACK_DURATION_MIN;
  const lastBeat = beat.subarray(0, -LEADING_SAMPLE_COUNT * BYTES_PER_SAMPLE);
  return (
    fromByteArray(createWavHeader(beatCount * beat.length)) +
    fromByteArray(beat).repeat(beatCount - 1) +
    fromByteArray(lastBeat)
  );
};

export const getTrackFileName = (sound, bpm) => `${sound}_${bpm}.wav`;
