const REQUIRED_BY_PROFILE = {
  preview: ['EXPO_PUBLIC_SERVER_URL'],
  production: ['EXPO_PUBLIC_SERVER_URL', 'EXPO_PUBLIC_TERMS_URL', 'EXPO_PUBLIC_PRIVACY_URL'],
};

/** Stops a build that couldn't reach its server, or that the stores would turn down. */
module.exports = (config) => {
  const settings = process.env;
  const profile = settings.EAS_BUILD_PROFILE;
  const required = REQUIRED_BY_PROFILE[profile] ?? [];
  const wrong = required.filter((name) => !settings[name]?.startsWith('https://'));
  if (wrong.length > 0) {
    throw new Error(`A ${profile} build needs an https:// address in ${wrong.join(', ')}.`);
  }
  return config;
};
