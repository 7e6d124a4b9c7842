// Joins backend/openapi/*.yaml into backend/openapi.yaml as text, which keeps their formatting.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const FRAGMENT_DIRECTORY = 'backend/openapi';
const COMPONENT_HEADINGS = ['  securitySchemes:', '  parameters:', '  responses:', '  schemas:'];
const sections = new Map<string, string[]>(
  ['', 'paths:', 'components:', ...COMPONENT_HEADINGS].map((heading) => [heading, []]),
);

const fileNames = new Set(['base.yaml', ...readdirSync(FRAGMENT_DIRECTORY).sort()]);
for (const fileName of fileNames) {
  let heading = '';
  for (const line of readFileSync(`${FRAGMENT_DIRECTORY}/${fileName}`, 'utf8').split('\n')) {
    if (sections.has(line) && line !== '') heading = line;
    else sections.get(heading)?.push(line);
  }
}

const document = [...sections].map(([heading, lines]) => [heading, ...lines].join('\n')).join('\n');
writeFileSync('backend/openapi.yaml', `${document.replace(/\n{3,}/g, '\n\n').trim()}\n`);
