// Checks the size of each platform's export in dist/, and that no tooling module is bundled.
import { execSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MAX_EXPORT_BYTES = 6_500_000;
const TOOLING_SOURCE = /^\/(dev|test|e2e|scripts)\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function listPlatformExports(outputDirectory: string) {
  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    bundlePath: path.join(outputDirectory, bundle),
    assetPaths: assets.map((asset) => path.join(outputDirectory, asset.path)),
  }));
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function checkSizes(): void {
  for (const { platform, bundlePath, assetPaths } of listPlatformExports('dist')) {
    const byteCount = [bundlePath, ...assetPaths].reduce(
      (sum, filePath) => sum + statSync(filePath).size,
      0,
    );
    console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB with assets`);
    if (byteCount > MAX_EXPORT_BYTES) {
      reportFailure(
        `${platform} export must be at most ${MAX_EXPORT_BYTES} bytes, is ${byteCount}`,
      );
    }
  }
}

// Source maps list the modules. They need a second export, because they change the bytecode's size.
function checkSources(): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'unbought-export-'));
  execSync(`npx expo export --source-maps --output-dir "${outputDirectory}"`);

  for (const { platform, bundlePath } of listPlatformExports(outputDirectory)) {
    const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
    if (!sources.includes('/App.tsx')) {
      reportFailure(`${platform} source map must list /App.tsx; its path format may have changed`);
    }
    const toolingSources = sources.filter((source) => TOOLING_SOURCE.test(source));
    console.log(`${platform}: ${toolingSources.length} of ${sources.length} modules are tooling`);
    if (toolingSources.length > 0) reportFailure(toolingSources.join('\n'));
  }
  rmSync(outputDirectory, { recursive: true });
}

checkSizes();
checkSources();
