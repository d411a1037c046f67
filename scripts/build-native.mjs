// Exports the iOS and Android bundles, which catches imports that only the web accepts.
import { execFileSync } from 'node:child_process';

const platforms = ['--platform', 'ios', '--platform', 'android'];
// Hermes ships no bytecode compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
execFileSync(
  process.execPath,
  ['scripts/expo.mjs', 'export', ...platforms, ...bytecode, '--output-dir', '.cache/native'],
  {
    stdio: 'inherit',
  },
);
