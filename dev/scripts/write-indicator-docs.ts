import { readFileSync, writeFileSync } from 'node:fs';

import { INDICATOR_DOCS_PATH, renderIndicatorDocs } from './indicator-docs';

writeFileSync(INDICATOR_DOCS_PATH, renderIndicatorDocs(readFileSync(INDICATOR_DOCS_PATH, 'utf8')));
