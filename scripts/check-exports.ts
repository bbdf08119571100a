import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

const STAND_IN_FOLDER = /(^|\/)(dev|test|e2e|bench)\//;
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function ownSourcesIn(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.(js|hbc)\.map$/.test(file))
    .flatMap(
      (file) => sourceMapSchema.parse(JSON.parse(readFileSync(join(folder, file), 'utf8'))).sources,
    )
    .filter((source) => !source.includes('node_modules/'));
}

for (const folder of process.argv.slice(2)) {
  const sources = ownSourcesIn(folder);
  const standIns = sources.filter((source) => STAND_IN_FOLDER.test(source));
  if (sources.length === 0) throw new Error(`${folder} has no source maps to check`);
  if (standIns.length > 0) throw new Error(`${folder} holds dev code: ${standIns.join(', ')}`);
  console.log(`${folder}: ${sources.length} source files, none of them dev or test code`);
}
