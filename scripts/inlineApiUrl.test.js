const { transformSync } = require('@babel/core');
const inlineApiUrl = require('./inlineApiUrl');

function compileWithUrl(envName, apiUrl) {
  jest.replaceProperty(process, 'env', { SORREL_API_URL: apiUrl });
  const options = { envName, configFile: false, plugins: [inlineApiUrl] };
  return transformSync('connect(process.env.SORREL_API_URL);', options).code;
}

afterEach(() => jest.restoreAllMocks());

test('inlines the URL without a trailing slash', () => {
  expect(compileWithUrl('production', 'https://api.example/')).toBe('connect("https://api.example");');
});

test('inlines an empty string in development when the variable is unset', () => {
  expect(compileWithUrl('development', undefined)).toBe('connect("");');
});

test.each([undefined, 'api.example', 'http://api.example'])('fails a release build with %s', (apiUrl) => {
  expect(() => compileWithUrl('production', apiUrl)).toThrow('SORREL_API_URL');
});
