// Read through a constant, because under Jest this plugin also transforms its own source.
const VARIABLE_NAME = 'SORREL_API_URL';

/**
 * Babel plugin that replaces `process.env.SORREL_API_URL` with its value at build time.
 * A production build fails unless the value is an HTTPS URL, because release builds block cleartext traffic.
 */
module.exports = function inlineApiUrl({ types }) {
  return {
    name: 'inline-api-url',
    visitor: {
      MemberExpression(path, { file }) {
        if (!path.matchesPattern(`process.env.${VARIABLE_NAME}`)) return;

        const apiUrl = process.env[VARIABLE_NAME] ?? '';
        const isHttpsUrl = URL.canParse(apiUrl) && new URL(apiUrl).protocol === 'https:';
        if (file.opts.envName === 'production' && !isHttpsUrl) {
          throw new Error(`A release build needs SORREL_API_URL to be an https:// URL; it is "${apiUrl}".`);
        }
        path.replaceWith(types.stringLiteral(apiUrl.replace(/\/+$/, '')));
      },
    },
  };
};
