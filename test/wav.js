const HEADER_BYTE_COUNT = 44;
const ONSET_AMPLITUDE = 8000;
const MIN_SILENCE_SEC = 0.2;

/** Decodes a 16-bit mono WAV. Returns its duration and the time of each onset. */
export const measureWav = base64 => {
  const bytes = Buffer.from(base64, 'base64');
  const sampleRate = bytes.readUInt32LE(24);
  const sampleCount = bytes.readUInt32LE(40) / 2;
  const samples = new Int16Array(
    bytes.buffer,
    bytes.byteOffset + HEADER_BYTE_COUNT,
    sampleCount,
  );

  const onsetsSec = [];
  let lastPeakIndex = -sampleRate;
  for (let index = 0; index < sampleCount; index += 1) {
    if (samples[index] > ONSET_AMPLITUDE) {
      if (index - lastPeakIndex > MIN_SILENCE_SEC * sampleRate) {
        onsetsSec.push(index / sampleRate);
      }
      lastPeakIndex = index;
    }
  }
  return { onsetsSec, durationSec: sampleCount / sampleRate };
};
