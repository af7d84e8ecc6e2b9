export const VOICE_PLATFORMS = ['alexa', 'google', 'siri'] as const;
export type VoicePlatform = (typeof VOICE_PLATFORMS)[number];

/** The platforms that link through OAuth. Each name is also the platform's `client_id`. */
export const OAUTH_PLATFORMS = ['alexa', 'google'] as const satisfies VoicePlatform[];
export type OAuthPlatform = (typeof OAUTH_PLATFORMS)[number];
