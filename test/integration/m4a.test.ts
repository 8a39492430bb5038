import { execFileSync } from 'node:child_process';

import { parseAdts } from '@/services/device/recorder/adts';
import { buildM4a } from '@/services/device/recorder/m4a';

const ENCODE_SCRIPT = `
import sys
from dev.example_files import build_audio
sys.stdout.buffer.write(build_audio(3, "adts"))`;

const DECODE_SCRIPT = `
import av, io, sys
for frame in av.open(io.BytesIO(sys.stdin.buffer.read()), "r").decode(audio=0):
    sys.stdout.buffer.write(bytes(frame.planes[0])[: frame.samples * frame.format.bytes])`;

function runPython(script: string, input?: Uint8Array) {
  return execFileSync('poetry', ['run', 'python', '-c', script], { cwd: 'server', input });
}

it('builds an M4A file that FFmpeg decodes to the samples of the ADTS stream', () => {
  const stream = runPython(ENCODE_SCRIPT);

  const samples = runPython(DECODE_SCRIPT, buildM4a(parseAdts(stream, 10)!));

  expect(samples).not.toHaveLength(0);
  expect(samples.equals(runPython(DECODE_SCRIPT, stream))).toBe(true);
});
