import OAuth2Server from '@node-oauth/oauth2-server';
import type { FastifyRequest } from 'fastify';
import type { AppContext } from '../context';
import { createToken, hashToken } from '../ids';
import { addLinkToken, createLink, findLinkByToken } from '../voice/links';
import type { OAuthPlatform } from '../voice/platforms';
import { findOAuthClient, isClientSecret, OAUTH_SCOPE } from './clients';
import { AuthorizationCodeEntity } from './entities';

export const GRANT_TYPES = ['authorization_code', 'refresh_token'];

const SERVER_OPTIONS = {
  requirePKCE: true,
  // PKCE already binds the redirect to the client that started it.
  allowEmptyState: true,
  authorizationCodeLifetime: 300,
  // Alexa requires at least one hour.
  accessTokenLifetime: 2 * 3600,
  // With rotation, one lost refresh response would unlink the user. A refresh requires the client secret.
  alwaysIssueNewRefreshToken: false,
};

type Model = OAuth2Server.AuthorizationCodeModel & OAuth2Server.RefreshTokenModel;

/** The library's storage interface. A `user` is `{ id }`, plus `linkId` if it was found by a refresh token. */
function createModel({ config, dataSource: { manager } }: AppContext): Model {
  const scope = [OAUTH_SCOPE];
  const toLibraryClient = (id: string) => ({
    id,
    grants: GRANT_TYPES,
    redirectUris: findOAuthClient(config, id)?.redirectUris,
  });

  return {
    generateAccessToken: async () => createToken(),
    generateRefreshToken: async () => createToken(),
    generateAuthorizationCode: async () => createToken(),
    validateScope: async () => scope,

    async getClient(clientId, clientSecret) {
      const client = findOAuthClient(config, clientId);
      // The library passes null for an authorization request, and undefined for a token request without a secret.
      const isAuthenticated = client && (clientSecret === null || isClientSecret(client, clientSecret ?? ''));
      return isAuthenticated && toLibraryClient(clientId);
    },

    async saveAuthorizationCode(code, client, user) {
      await manager.insert(AuthorizationCodeEntity, {
        codeHash: hashToken(code.authorizationCode),
        userId: user.id,
        platform: client.id as OAuthPlatform,
        redirectUri: code.redirectUri,
        codeChallenge: code.codeChallenge,
        expiresAt: code.expiresAt,
      });
      return { ...code, client, user };
    },

    async getAuthorizationCode(authorizationCode) {
      const row = await manager.findOneBy(AuthorizationCodeEntity, {
        codeHash: hashToken(authorizationCode),
      });
      if (!row) return null;
      return {
        ...row,
        authorizationCode,
        codeChallengeMethod: 'S256',
        client: toLibraryClient(row.platform),
        user: { id: row.userId },
      };
    },

    async revokeAuthorizationCode({ authorizationCode }) {
      const { affected } = await manager.delete(AuthorizationCodeEntity, {
        codeHash: hashToken(authorizationCode),
      });
      return affected === 1;
    },

    async getRefreshToken(refreshToken) {
      const link = await findLinkByToken(manager, 'refresh', refreshToken);
      if (!link) return null;
      return {
        refreshToken,
        scope,
        client: toLibraryClient(link.platform),
        user: { id: link.userId, linkId: link.id },
      };
    },

    async saveToken(token, client, user) {
      const accessToken = {
        token: token.accessToken,
        kind: 'access',
        expiresAt: token.accessTokenExpiresAt,
      } as const;
      if (user.linkId) {
        await addLinkToken(manager, user.linkId, accessToken);
      } else {
        const refreshToken = { token: token.refreshToken, kind: 'refresh', expiresAt: null } as const;
        await createLink(manager, user.id, client.id as OAuthPlatform, [accessToken, refreshToken]);
      }
      return { ...token, accessToken: token.accessToken, client, user };
    },

    // The interface requires these two, but only token rotation and the library's own authentication call them.
    revokeToken: async () => false,
    getAccessToken: async () => null,
  };
}

export function createGrantServer(context: AppContext) {
  const server = new OAuth2Server({ ...SERVER_OPTIONS, model: createModel(context) });

  return {
    /** Issues an authorization code for the user and returns the client's redirect URL, which carries it. */
    async authorizeUser(userId: string, query: Record<string, string>): Promise<string> {
      const request = new OAuth2Server.Request({ method: 'GET', headers: {}, query });
      const response = new OAuth2Server.Response();
      await server.authorize(request, response, { authenticateHandler: { handle: () => ({ id: userId }) } });
      return response.get('location');
    },

    /** Answers a token request. A refusal is returned in the format of RFC 6749; a server error is thrown. */
    async exchangeGrant({ headers }: FastifyRequest, body: Record<string, string>) {
      const request = new OAuth2Server.Request({
        method: 'POST',
        headers: headers as Record<string, string>,
        query: {},
        body,
      });
      const response = new OAuth2Server.Response();
      try {
        await server.token(request, response);
        // A refresh returns the refresh token that it was given.
        return {
          status: 200,
          headers: response.headers ?? {},
          body: { refresh_token: body.refresh_token, ...response.body },
        };
      } catch (error) {
        if (!(error instanceof OAuth2Server.OAuthError) || error.code >= 500) throw error;
        return {
          status: error.code,
          headers: response.headers ?? {},
          body: { error: error.name, error_description: error.message },
        };
      }
    },
  };
}
