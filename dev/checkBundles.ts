// Reads the exported release bundles: fails when one holds development code, and prints its size.

import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const ENGINE_SOURCE = /^\/?lib\/loan\/calculateLoan\.ts$/;
const DEVELOPMENT_SOURCE = /^\/?(dev|test|bench)\//;

type PlatformFiles = { bundle: string; assets: { ext: string }[] };

function readJsonFile<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

const { fileMetadata } = readJsonFile<{ fileMetadata: Record<string, PlatformFiles> }>(
  'metadata.json',
);

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readJsonFile<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.some((source) => ENGINE_SOURCE.test(source))) {
    throw new Error(
      `${bundle}.map: no source matches ${ENGINE_SOURCE}, so the path format changed`,
    );
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${bundle} contains development sources: ${developmentSources.join(', ')}`);
  }

  const sizeMb = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / 1e6;
  const fontCount = assets.filter((asset) => asset.ext === 'ttf').length;
  console.log(
    `${platform}: ${sizeMb.toFixed(2)} MB of bytecode, ${fontCount} fonts, no development sources`,
  );
}
