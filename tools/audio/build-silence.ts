import path from 'node:path';

import { writeFileAtomically } from '../corpus/files';
import { OUTPUT_DIRECTORY } from '../corpus/locations';

const DURATION_SECONDS = 60;
const SAMPLE_RATE_HZ = 8000;
const HEADER_SIZE = 44;
/** 8-bit PCM is unsigned, so silence is the middle of its range. */
const SILENT_SAMPLE = 0x80;

/** Returns a mono 8-bit WAV file of silence. */
function createSilentWav(): Buffer {
  const dataSize = DURATION_SECONDS * SAMPLE_RATE_HZ;
  const file = Buffer.alloc(HEADER_SIZE + dataSize, SILENT_SAMPLE);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ, 28); // Bytes per second
  file.writeUInt16LE(1, 32); // Bytes per frame
  file.writeUInt16LE(8, 34); // Bits per sample
  file.write('data', 36);
  file.writeUInt32LE(dataSize, 40);
  return file;
}

writeFileAtomically(path.join(OUTPUT_DIRECTORY, 'silence.wav'), createSilentWav());
