// Installs `crypto.getRandomValues`, which `uuid` needs, before any other module loads.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { getDevelopmentApiUrl } from './adapters/native/apiUrl';
import { createNativeAdapters } from './adapters/native/createNativeAdapters';
import { App } from './App';
import { name as appName } from './app.json';

const adapters = createNativeAdapters();
// scripts/inlineApiUrl.js replaces the variable at build time and fails a release build without it.
const apiUrl = process.env.SORREL_API_URL || getDevelopmentApiUrl();

AppRegistry.registerComponent(appName, () => () => createElement(App, { adapters, apiUrl }));
