import { readdirSync } from 'node:fs';

/** Imports each file under `directoryUrl` whose name ends with `suffix`, in path order. */
export function importModules(directoryUrl, suffix) {
  const paths = readdirSync(directoryUrl, { recursive: true }).filter(path => path.endsWith(suffix));
  return Promise.all(paths.sort().map(path => import(new URL(path, directoryUrl))));
}
