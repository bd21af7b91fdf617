import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { pick } from 'es-toolkit';
import { type BuildContext, context as createBuildContext } from 'esbuild';

import { dependencies, version } from '../package.json';

const RUNTIME_PACKAGES = ['firebase-admin', 'firebase-functions'] as const;

export interface FunctionsBuildOptions {
  entryPoint: string;
  outputDirectory: string;
  /** Expressions replaced at build time, as in esbuild's `define`. */
  define?: Record<string, string>;
}

/** Writes a deployable directory. The caller either watches or disposes of the returned build. */
export async function buildFunctions({
  entryPoint,
  outputDirectory,
  define,
}: FunctionsBuildOptions): Promise<BuildContext> {
  const manifest = {
    name: 'candlewright-functions',
    version,
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: pick(dependencies, RUNTIME_PACKAGES),
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));

  const build = await createBuildContext({
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...RUNTIME_PACKAGES],
    sourcemap: true,
    logLevel: 'error',
    define,
  });
  await build.rebuild();
  return build;
}
