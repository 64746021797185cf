/* global __dirname */
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');
const { getConfig } = require('expo/config');

const DEFAULT_API_PORT = 4000;

/** Resolves `PORT` as the dev server does: from the environment, then from the root .env file. */
function getApiPort() {
  const envPath = path.join(__dirname, '../.env');
  const fileVariables = existsSync(envPath) ? parseEnv(readFileSync(envPath, 'utf8')) : {};
  return Number(process.env.PORT || fileVariables.PORT || DEFAULT_API_PORT);
}

// Native builds start from mobile/, so only the fields that apply at run time are inherited.
module.exports = () => {
  const { exp } = getConfig(path.join(__dirname, '../mobile'), { skipPlugins: true });
  const { name, slug, scheme, version, orientation, userInterfaceStyle, primaryColor } = exp;
  return {
    name,
    slug,
    scheme,
    version,
    orientation,
    userInterfaceStyle,
    primaryColor,
    platforms: [...exp.platforms, 'web'],
    web: { bundler: 'metro', output: 'single', lang: 'en' },
    extra: { apiPort: getApiPort() },
  };
};
