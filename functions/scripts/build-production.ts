import path from 'node:path';

import { buildFunctions } from './build-functions';

void buildFunctions({
  entryPoint: path.join(__dirname, '../src/index.ts'),
  outputDirectory: path.join(__dirname, '../dist'),
  // The Firebase CLI reads function options without the caller's environment variables.
  define: {
    'process.env.ORDER_VPC_CONNECTOR': JSON.stringify(process.env.ORDER_VPC_CONNECTOR ?? ''),
  },
}).then((build) => build.dispose());
