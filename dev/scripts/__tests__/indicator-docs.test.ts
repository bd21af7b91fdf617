import { readFileSync } from 'node:fs';

import { INDICATOR_DOCS_PATH, renderIndicatorDocs } from '../indicator-docs';

test('docs/indicators.md is what `npm run docs:indicators` generates', () => {
  const document = readFileSync(INDICATOR_DOCS_PATH, 'utf8');

  expect(document).toBe(renderIndicatorDocs(document));
});
