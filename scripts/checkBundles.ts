// Checks each platform's export in dist/: its size with assets, and that it holds no dev/ module.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_EXPORT_BYTES = 6_500_000;
const TOOLING_SOURCE = /^\/?(dev|test|e2e|scripts)\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function readJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

const { fileMetadata } = readJson<ExportMetadata>('metadata.json');

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const fileNames = [...new Set([bundle, ...assets.map((asset) => asset.path)])];
  const byteCount = fileNames.reduce(
    (sum, fileName) => sum + statSync(path.join(OUTPUT_DIRECTORY, fileName)).size,
    0,
  );
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB with assets`);
  if (byteCount > MAX_EXPORT_BYTES) {
    reportFailure(`${platform} export must be at most ${MAX_EXPORT_BYTES} bytes, is ${byteCount}`);
  }

  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/App.tsx')) {
    reportFailure(`${platform} source map must list /App.tsx; its path format may have changed`);
  }
  const toolingSources = sources.filter((source) => TOOLING_SOURCE.test(source));
  if (toolingSources.length > 0) {
    reportFailure(`${platform} bundle must contain no tooling, found ${toolingSources.join(', ')}`);
  }
}
