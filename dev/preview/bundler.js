import { readFile } from 'node:fs/promises';
import path from 'node:path';
import esbuild from 'esbuild';
import postcss from 'postcss';
import tailwindcss from 'tailwindcss';
import { createWorkletsPlugin } from './workletsPlugin.js';

const MOBILE_DIRECTORY = path.resolve(import.meta.dirname, '../../mobile');

/** Returns an esbuild context for `entryPoint`, a path relative to this directory. */
export function createBundleContext(entryPoint, { config, isRelease }) {
  return esbuild.context({
    entryPoints: [path.join(import.meta.dirname, entryPoint)],
    bundle: true,
    write: false,
    logLevel: 'error',
    alias: { 'react-native': 'react-native-web' },
    // React Native libraries ship their browser implementations as .web.js files, and JSX in .js files.
    resolveExtensions: ['.web.js', '.js', '.json'],
    loader: { '.js': 'jsx', '.png': 'dataurl' },
    jsx: 'automatic',
    jsxImportSource: 'nativewind',
    plugins: [createWorkletsPlugin()],
    define: {
      PREVIEW_CONFIG: JSON.stringify(config),
      // The globals that Metro provides on a phone.
      __DEV__: JSON.stringify(!isRelease),
      global: 'globalThis',
      'process.env': '{}',
      'process.env.NODE_ENV': JSON.stringify(isRelease ? 'production' : 'development'),
    },
  });
}

export async function buildBundle(bundleContext) {
  const { outputFiles } = await bundleContext.rebuild();
  return outputFiles[0].text;
}

export async function buildStylesheet() {
  const inputPath = path.join(MOBILE_DIRECTORY, 'global.css');
  const processor = postcss([tailwindcss(path.join(MOBILE_DIRECTORY, 'tailwind.config.js'))]);
  const { css } = await processor.process(await readFile(inputPath, 'utf8'), { from: inputPath });
  return css;
}
