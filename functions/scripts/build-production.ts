import path from 'node:path';

import { buildFunctions } from './build-functions';

const build = await buildFunctions({
  entryPoint: path.join(import.meta.dirname, '../src/index.cts'),
  outputDirectory: path.join(import.meta.dirname, '../dist'),
  // The Firebase CLI reads function options without the caller's environment variables.
  define: {
    'process.env.ORDER_VPC_CONNECTOR': JSON.stringify(process.env.ORDER_VPC_CONNECTOR ?? ''),
  },
});
await build.dispose();
