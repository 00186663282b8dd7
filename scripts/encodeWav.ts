const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;

function createWavHeader(dataByteCount: number, sampleRateHz: number): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // Linear PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(sampleRateHz, 24);
  header.writeUInt32LE(sampleRateHz * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}

/** Encodes `amplitudes`, each from -1 to 1, as 16-bit mono PCM, which iOS notifications accept. */
export function encodeWav(amplitudes: number[], sampleRateHz: number): Buffer {
  const data = Buffer.alloc(amplitudes.length * BYTES_PER_SAMPLE);
  for (const [index, amplitude] of amplitudes.entries()) {
    data.writeInt16LE(Math.round(amplitude * MAX_SAMPLE_VALUE), index * BYTES_PER_SAMPLE);
  }
  return Buffer.concat([createWavHeader(data.length, sampleRateHz), data]);
}
