import { measureWav } from '../../../test/wav';
import { encodeMetronomeTrack } from '../metronomeTrack';

const RATES = Array.from({ length: 21 }, (_, index) => 100 + index);

describe.each(['click', 'beep'])('the %s track', sound => {
  test.each(RATES)(
    'holds %d bpm within 0.05 on every beat, the loop seam included',
    bpm => {
      const { onsetsSec, durationSec } = measureWav(
        encodeMetronomeTrack(sound, bpm),
      );

      const nextOnsetsSec = [...onsetsSec.slice(1), durationSec + onsetsSec[0]];
      const errorsBpm = nextOnsetsSec.map((nextSec, index) =>
        Math.abs(60 / (nextSec - onsetsSec[index]) - bpm),
      );

      expect(Math.max(...errorsBpm)).toBeLessThan(0.05);
    },
  );
});

test('declares the size of the encoded file in its header', () => {
  const bytes = Buffer.from(encodeMetronomeTrack('click', 110), 'base64');

  expect(bytes.readUInt32LE(4) + 8).toBe(bytes.length);
});
