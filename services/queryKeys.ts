/** Every TanStack Query key. The pantry, list and plan are not queries: the sync loop keeps them current. */
export const queryKeys = {
  applianceCommands: (recipeId: string) => ['appliance-commands', recipeId],
  appliances: ['appliances'],
  authMethods: ['auth-methods'],
  latestImport: ['latest-import'],
  notificationPermission: ['notification-permission'],
  recipeLibrary: ['recipe-library'],
  sendApplianceCommand: (recipeId: string, stepIndex: number) => [
    'send-appliance-command',
    recipeId,
    stepIndex,
  ],
  voiceLinks: ['voice-links'],
} as const;
