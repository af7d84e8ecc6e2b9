/** Every TanStack Query key. The pantry, list and plan are not queries: the sync loop keeps them current. */
export const queryKeys = {
  authMethods: ['auth-methods'],
  latestImport: ['latest-import'],
  notificationPermission: ['notification-permission'],
  recipeLibrary: ['recipe-library'],
  voiceLinks: ['voice-links'],
} as const;
