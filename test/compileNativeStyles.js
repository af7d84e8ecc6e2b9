// Compiles the class names on standard input as Metro does for iOS, and prints NativeWind's runtime data.
// This is a separate process because the Tailwind preset reads NATIVEWIND_OS when it loads.
process.env.NATIVEWIND_OS = 'ios';

const fs = require('node:fs');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const postcss = require('postcss');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');
const tailwindcss = require('tailwindcss');
const loadConfig = require('tailwindcss/loadConfig');

async function printNativeStyles() {
  const config = {
    ...loadConfig(require.resolve('../tailwind.config')),
    content: [{ raw: fs.readFileSync(0, 'utf8') }],
  };
  const source = fs.readFileSync(require.resolve('../global.css'), 'utf8');
  const { css } = await postcss([tailwindcss(config)]).process(source, { from: undefined });
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  process.stdout.write(JSON.stringify(styles));
}

printNativeStyles();
