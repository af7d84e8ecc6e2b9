/** Returns the development values of the voice variables, for an API that is reachable at `publicUrl`. */
export function createVoiceSettings(publicUrl: string) {
  return {
    PUBLIC_URL: publicUrl,
    ALEXA_SKILL_ID: 'amzn1.ask.skill.development',
    ALEXA_CLIENT_SECRET: 'alexa-client-secret-for-development',
    ALEXA_REDIRECT_URIS: `${publicUrl}/dev/assistants/alexa/callback`,
    GOOGLE_CLIENT_SECRET: 'google-client-secret-for-development',
    GOOGLE_REDIRECT_URIS: `${publicUrl}/dev/assistants/google/callback`,
  };
}
