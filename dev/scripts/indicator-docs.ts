import path from 'node:path';

import {
  INDICATOR_CATEGORIES,
  INDICATOR_CATEGORY_NAMES,
  type IndicatorCategory,
  type IndicatorDefinition,
  type IndicatorParameter,
  INDICATORS,
} from '@candlewright/core/indicators';

import { ROOT_DIRECTORY } from '../stack/paths';

export const INDICATOR_DOCS_PATH = path.join(ROOT_DIRECTORY, 'docs', 'indicators.md');

const MARKER = '<!-- `npm run docs:indicators` generates everything below. -->';

/** Returns `document` with everything after its marker generated from the declarations. */
export function renderIndicatorDocs(document: string): string {
  const [introduction] = document.split(MARKER);
  return `${introduction}${[MARKER, ...INDICATOR_CATEGORIES.map(renderCategory)].join('\n\n')}\n`;
}

function renderCategory(category: IndicatorCategory): string {
  const definitions = INDICATORS.filter((definition) => definition.category === category);
  const header = ['As typed', 'What it is', 'Parameters', 'Outputs'];
  const rows = [header, header.map(() => '---'), ...definitions.map(listCells)];
  const table = rows.map((cells) => `| ${cells.join(' | ')} |`).join('\n');
  return `## ${INDICATOR_CATEGORY_NAMES[category]} (${definitions.length})\n\n<!-- prettier-ignore -->\n${table}`;
}

function listCells(definition: IndicatorDefinition): string[] {
  const { shortName, aliases, name, description, acceptsSource, parameters, outputs } = definition;
  return [
    formatCodeList([shortName, ...aliases]),
    `**${name}.** ${description}`,
    [...(acceptsSource ? ['[source]'] : []), ...parameters.map(formatParameter)].join(', '),
    outputs.length > 1 ? formatCodeList(outputs.map(({ field }) => field)) : '',
  ];
}

function formatParameter({ label, defaultValue, isOptional }: IndicatorParameter): string {
  const text = `${label} = ${defaultValue}`;
  return isOptional ? `[${text}]` : text;
}

function formatCodeList(names: string[]): string {
  return names.map((name) => `\`${name}\``).join(', ');
}
