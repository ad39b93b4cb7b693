import { createHash, randomUUID } from 'node:crypto';
import type { ConnectionNetwork } from '@pressrow/contract/connection.type';
import { NETWORK_NAMES } from '@pressrow/contract/social.type';
import escapeHtml from 'escape-html';
import type { RequestHandler } from 'express';
import { parseQueryString } from '../../server/src/platform/request';
import { renderStandInPage } from './stand-in-pages';

type TokenKind = 'access' | 'refresh' | 'page';
type Fields = Partial<Record<string, string>>;

export interface OAuthServer {
  createConsentHandler(requiredParameters: string[]): RequestHandler;
  /** Returns the authorization request for a valid, unused code. */
  redeemCode(tokenRequest: Fields): Fields | undefined;
  issueToken(network: string, kind: TokenKind): string;
  isValidToken(token: string | undefined, ...kinds: TokenKind[]): boolean;
  revokeToken(token: string): void;
  /** Invalidates the tokens that were issued so far: all kinds, unless `kinds` is given. */
  expireTokens(network: string, kinds?: TokenKind[]): void;
}

/** A token describes itself, so that stored connections stay valid after a restart. */
export function createOAuthServer(): OAuthServer {
  const requestsByCode = new Map<string, Fields>();
  const revokedTokens = new Set<string>();
  const minimumSerials = new Map<string, number>();
  let serial = Date.now();

  return {
    createConsentHandler: requiredParameters => (request, response) => {
      const query = parseQueryString(request);
      const missingName = [
        'client_id',
        'redirect_uri',
        'scope',
        'state',
        ...requiredParameters,
      ].find(name => !query[name]);
      if (missingName)
        return void response.status(400).send(`Missing ${missingName}`);
      const code = randomUUID();
      requestsByCode.set(code, query);
      const callbackUrl = escapeHtml(
        `${query.redirect_uri}?state=${query.state}`,
      );
      response.send(
        renderStandInPage(
          NETWORK_NAMES[query.client_id as ConnectionNetwork],
          `<h1>Allow Pressrow to use your account?</h1><p>${escapeHtml(query.scope?.replaceAll(',', ' '))}</p>
           <a href="${callbackUrl}&code=${code}">Allow</a> <a href="${callbackUrl}&error=access_denied">Cancel</a>`,
        ),
      );
    },
    redeemCode({
      code = '',
      redirect_uri: redirectUri,
      code_verifier: verifier = '',
    }) {
      const request = requestsByCode.get(code);
      requestsByCode.delete(code);
      const challenge = createHash('sha256')
        .update(verifier)
        .digest('base64url');
      const isValid =
        request &&
        request.redirect_uri === redirectUri &&
        (request.code_challenge ?? challenge) === challenge;
      return isValid ? request : undefined;
    },
    issueToken: (network, kind) => `${network}.${kind}.${serial++}`,
    isValidToken(token = '', ...kinds) {
      const [network, kind, tokenSerial] = token.split('.');
      return (
        kinds.includes(kind as TokenKind) &&
        !revokedTokens.has(token) &&
        Number(tokenSerial) >= (minimumSerials.get(`${network}.${kind}`) ?? 0)
      );
    },
    revokeToken: token => void revokedTokens.add(token),
    expireTokens(network, kinds = ['access', 'refresh', 'page']) {
      for (const kind of kinds)
        minimumSerials.set(`${network}.${kind}`, serial);
    },
  };
}
