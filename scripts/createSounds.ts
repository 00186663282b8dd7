// Synthesises the files in assets/sounds as 16-bit mono PCM, a format that iOS notifications accept.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

type Note = { startSec: number; frequencyHz: number };

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');
const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;
const NOTE_DURATION_SEC = 0.5;
const ATTACK_SEC = 0.008;
const PEAK_AMPLITUDE = 0.55;

/** A chime: a sine wave and its octave, which rise quickly and decay to zero. */
function getNoteAmplitude({ startSec, frequencyHz }: Note, timeSec: number): number {
  const elapsedSec = timeSec - startSec;
  if (elapsedSec < 0 || elapsedSec > NOTE_DURATION_SEC) return 0;
  const envelope = Math.min(elapsedSec / ATTACK_SEC, 1) * (1 - elapsedSec / NOTE_DURATION_SEC) ** 3;
  const phase = 2 * Math.PI * frequencyHz * elapsedSec;
  return PEAK_AMPLITUDE * envelope * (Math.sin(phase) + 0.25 * Math.sin(2 * phase));
}

function createWavHeader(dataByteCount: number): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // Linear PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}

function writeSound(fileName: string, notes: Note[]): void {
  const durationSec = (notes.at(-1)?.startSec ?? 0) + NOTE_DURATION_SEC;
  const sampleCount = Math.ceil(durationSec * SAMPLE_RATE_HZ);
  const data = Buffer.alloc(sampleCount * BYTES_PER_SAMPLE);
  for (let index = 0; index < sampleCount; index++) {
    const timeSec = index / SAMPLE_RATE_HZ;
    const amplitude = notes.reduce((sum, note) => sum + getNoteAmplitude(note, timeSec), 0);
    data.writeInt16LE(Math.round(amplitude * MAX_SAMPLE_VALUE), index * BYTES_PER_SAMPLE);
  }
  const content = Buffer.concat([createWavHeader(data.length), data]);
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), content);
}

writeSound('warning.wav', [
  { startSec: 0, frequencyHz: 784 },
  { startSec: 0.16, frequencyHz: 1047 },
]);
writeSound('time_up.wav', [
  { startSec: 0, frequencyHz: 1568 },
  { startSec: 0.16, frequencyHz: 1319 },
  { startSec: 0.32, frequencyHz: 1047 },
  { startSec: 0.8, frequencyHz: 1568 },
  { startSec: 0.96, frequencyHz: 1319 },
  { startSec: 1.12, frequencyHz: 1047 },
]);
writeSound('silence.wav', []);
