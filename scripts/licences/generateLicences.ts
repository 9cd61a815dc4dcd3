import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import packageManifest from '../../package.json';

const OUTPUT_PATH = 'src/lib/about/licences.generated.json';

function readLicence(packageName: string): { name: string; licence: string; text: string | null } {
  const directory = join('node_modules', packageName);
  const { license } = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8')) as { license: string };
  const texts = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map((fileName) => readFileSync(join(directory, fileName), 'utf8'));
  // Licence files wrap at a fixed column; the screen wraps paragraphs itself.
  const paragraphs = texts
    .join('\n\n')
    .split(/\r?\n\s*\n/)
    .map((paragraph) => paragraph.replaceAll(/\s+/g, ' ').trim());
  return { name: packageName, licence: license, text: paragraphs.join('\n\n').trim() || null };
}

writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.keys(packageManifest.dependencies).map(readLicence), null, 2)}\n`);
