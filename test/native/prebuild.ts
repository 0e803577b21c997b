import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT = path.resolve(__dirname, '../..');
const CONFIG_SOURCES = ['app.config.ts', 'package.json', 'assets', 'plugins'];

/** Generates a native project in a temporary copy, since prebuild also rewrites package.json. */
export function prebuild(platform: 'ios' | 'android'): string {
  const copy = mkdtempSync(path.join(tmpdir(), 'roadtally-prebuild-'));
  for (const source of CONFIG_SOURCES) {
    cpSync(path.join(ROOT, source), path.join(copy, source), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'), 'junction');

  const expo = ['-r', path.join(ROOT, 'dev/offline.cjs'), path.join(ROOT, 'node_modules/expo/bin/cli')];
  execFileSync(process.execPath, [...expo, 'prebuild', '--no-install', '--platform', platform], {
    cwd: copy,
    env: { ...process.env, CI: 'true' },
    stdio: 'pipe',
  });
  return copy;
}

/** Runs the step of a native build that lists the modules which JavaScript can ask for. */
export function autolink(project: string, command: string, options: Record<string, string>): void {
  const script = path.join(ROOT, 'node_modules/expo/bin/autolinking');
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  execFileSync(process.execPath, [script, command, ...flags], { cwd: project, stdio: 'pipe' });
}
