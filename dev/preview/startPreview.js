import { createRequire } from 'node:module';
import path from 'node:path';
import express from 'express';
import { listenOnPort } from '../listenOnPort.js';
import { buildBundle, buildStylesheet, createBundleContext } from './bundler.js';

const ICON_FONT_PATH = createRequire(import.meta.url).resolve(
  '@react-native-vector-icons/feather/fonts/Feather.ttf',
);

function createAssetHandler(buildAsset, { shouldCache }) {
  let assetPromise;
  return async (request, response) => {
    if (!assetPromise || !shouldCache) {
      assetPromise = buildAsset();
    }
    const asset = await assetPromise;
    response.type(path.extname(request.path)).send(asset);
  };
}

/**
 * Serves the app alone at /app.html, and in a phone frame beside the side panel at /.
 * Every page load rebuilds it, unless `isRelease` asks for one build without React's development checks.
 */
export async function startPreview({ apiUrl, host, port, isRelease = false }) {
  const config = { apiBaseUrl: apiUrl };
  const appContext = await createBundleContext('app.js', { config, isRelease });
  const panelContext = await createBundleContext('panel.js', { config, isRelease });
  const assetBuilders = {
    '/app.js': () => buildBundle(appContext),
    '/panel.js': () => buildBundle(panelContext),
    '/tailwind.css': buildStylesheet,
  };

  const app = express();
  for (const [assetPath, buildAsset] of Object.entries(assetBuilders)) {
    app.get(assetPath, createAssetHandler(buildAsset, { shouldCache: isRelease }));
  }
  app.use('/fonts', express.static(path.dirname(ICON_FONT_PATH)));
  app.use(express.static(path.join(import.meta.dirname, 'public')));

  const { server, url } = await listenOnPort({ app, host, port, portVariable: 'PREVIEW_PORT' });

  async function stopPreview() {
    server.close();
    server.closeAllConnections();
    await Promise.all([appContext.dispose(), panelContext.dispose()]);
  }

  return { url, stop: stopPreview };
}
