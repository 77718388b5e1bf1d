import { writeFileSync } from 'node:fs';
import { buildBundle } from './buildBundle';

const OUTPUT_FILE = 'src/config/contentBundle.json';

const result = buildBundle('content');
if ('errors' in result) {
  for (const { file, field, message } of result.errors)
    console.error(`content/${file}: ${field}: ${message}`);
  process.exitCode = 1;
} else {
  writeFileSync(OUTPUT_FILE, `${JSON.stringify(result.bundle, null, 1)}\n`);
  console.log(`Wrote ${OUTPUT_FILE}, version ${result.bundle.version}`);
}
