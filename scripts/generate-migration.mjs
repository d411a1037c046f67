// Writes a migration for what changed in src/db/tables, then gathers all migrations into the file that the app imports.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const folder = 'src/db/migrations';
const options = [
  '--dialect=sqlite',
  '--schema=src/db/tables/*.ts',
  `--out=${folder}`,
  ...process.argv.slice(2),
];
execFileSync('npx', ['drizzle-kit', 'generate', ...options], { stdio: 'inherit' });

const steps = readdirSync(folder)
  .filter((name) => name.endsWith('.sql'))
  .sort()
  .map((name) => readFileSync(`${folder}/${name}`, 'utf8').replaceAll('--> statement-breakpoint', ''));
writeFileSync(`${folder}/steps.json`, `${JSON.stringify(steps, null, 2)}\n`);
