import { spawnSync } from 'node:child_process';

if (!process.env.EXPO_PUBLIC_API_URL) {
  console.log(
    "For bundles that can sign in, set EXPO_PUBLIC_API_URL to the backend's https address.",
  );
}

// The Hermes compiler isn't published for Linux on Arm, so there the bundles stay JavaScript.
const lacksHermesCompiler = process.platform === 'linux' && process.arch === 'arm64';

const command = ['expo export --platform android --platform ios --source-maps'];
if (lacksHermesCompiler) command.push('--no-bytecode');

const { status } = spawnSync(command.join(' '), { shell: true, stdio: 'inherit' });
process.exitCode = status ?? 1;
