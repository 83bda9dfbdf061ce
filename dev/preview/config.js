/* global PREVIEW_CONFIG -- defined in bundler.js */
export const config = PREVIEW_CONFIG;
