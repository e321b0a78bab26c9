import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ANDROID_CHECKS } from './nativeChecks/androidChecks';
import { IOS_CHECKS } from './nativeChecks/iosChecks';
import { MODULE_CHECKS } from './nativeChecks/moduleChecks';

const REPOSITORY_DIRECTORY = path.join(__dirname, '..');
const PREBUILD_INPUTS = [
  'app.json',
  'package.json',
  'assets',
  'locales/native',
  'modules',
  'plugins',
];
const CHECKS = { ...IOS_CHECKS, ...ANDROID_CHECKS, ...MODULE_CHECKS };

// `expo prebuild` rewrites package.json, so it runs on a copy.
function generateNativeProjects(projectDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_DIRECTORY, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'inherit',
  });
}

function runChecks(projectDirectory: string): void {
  for (const [description, runCheck] of Object.entries(CHECKS)) {
    try {
      runCheck(projectDirectory);
      console.log(`PASS ${description}`);
    } catch (error) {
      console.error(`FAIL ${description}\n${String(error)}`);
      process.exitCode = 1;
    }
  }
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'unbought-prebuild-'));
try {
  generateNativeProjects(temporaryDirectory);
  runChecks(temporaryDirectory);
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
