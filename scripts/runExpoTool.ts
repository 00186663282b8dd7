import { execFileSync } from 'node:child_process';

const TOOL_PATHS = { cli: 'expo/bin/cli', autolinking: 'expo/bin/autolinking' };

/** Runs one of the `expo` package's executables without network access and returns its stdout. */
export function runExpoTool(
  tool: keyof typeof TOOL_PATHS,
  args: string[],
  projectDirectory: string,
): string {
  return execFileSync(process.execPath, [require.resolve(TOOL_PATHS[tool]), ...args], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      // Nothing is signed, but @bacons/apple-targets warns without a team id.
      APPLE_TEAM_ID: '0000000000',
      CI: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
    },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
