import { TurboModuleRegistry, type TurboModule } from 'react-native';

const DEVELOPMENT_API_PORT = 3000;

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** Returns the URL of the API that `npm run dev` starts on the machine that serves the bundle. */
export function getDevelopmentApiUrl(): string {
  const { scriptURL } = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode').getConstants();
  const { hostname } = new URL(scriptURL);
  if (!hostname)
    throw new Error(`The bundle URL ${scriptURL} has no host. Start Metro or set SORREL_API_URL.`);
  return `http://${hostname}:${DEVELOPMENT_API_PORT}`;
}
