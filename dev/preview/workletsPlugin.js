import { readFile } from 'node:fs/promises';
import babel from '@babel/core';

const REANIMATED_CLIENT_PATHS = /(mobile.src|react-native-gesture-handler.+Reanimated).+\.js$/;

async function compileWorklets(source, filename) {
  const { code } = await babel.transformAsync(source, {
    filename,
    cwd: import.meta.dirname,
    babelrc: false,
    configFile: false,
    parserOpts: { plugins: ['jsx'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return code;
}

/** Reanimated's hooks get their dependencies from its Babel plugin, so the files that call them need it. */
export function createWorkletsPlugin() {
  const codeBySource = new Map();

  async function loadFile({ path }) {
    const source = await readFile(path, 'utf8');
    if (!source.includes("from 'react-native-reanimated'")) {
      return undefined;
    }
    if (!codeBySource.has(source)) {
      codeBySource.set(source, await compileWorklets(source, path));
    }
    return { contents: codeBySource.get(source), loader: 'jsx' };
  }

  return { name: 'worklets', setup: build => build.onLoad({ filter: REANIMATED_CLIENT_PATHS }, loadFile) };
}
