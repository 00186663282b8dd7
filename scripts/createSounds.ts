// Synthesises the files in assets/sounds.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { encodeWav } from './encodeWav';

type Note = { startSec: number; frequencyHz: number };

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');
const SAMPLE_RATE_HZ = 22_050;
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

function writeSound(fileName: string, notes: Note[]): void {
  const durationSec = (notes.at(-1)?.startSec ?? 0) + NOTE_DURATION_SEC;
  const sampleCount = Math.ceil(durationSec * SAMPLE_RATE_HZ);
  const amplitudes = Array.from({ length: sampleCount }, (_, index) =>
    notes.reduce((sum, note) => sum + getNoteAmplitude(note, index / SAMPLE_RATE_HZ), 0),
  );
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), encodeWav(amplitudes, SAMPLE_RATE_HZ));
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
