import { createHmac, randomUUID } from 'node:crypto';
import { SignJWT } from 'jose/jwt/sign';
import { jwtVerify } from 'jose/jwt/verify';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../http/errors';

const ACCESS_TOKEN_LIFETIME = '15m';
const SIGNATURE_CACHE_SIZE = 20_000;

interface Claims {
  sub: string;
  exp: number;
  generation: number;
}

export type Tokens = ReturnType<typeof createTokens>;

/** Signs and verifies tokens. A token names a session and carries no rights of its own. */
export function createTokens(authSecret: string) {
  const key = new TextEncoder().encode(authSecret);
  // Caches only that a signature is valid. The session is still read for every request.
  const verifiedAccessTokens = new LRUCache<string, Claims>({ max: SIGNATURE_CACHE_SIZE });

  function createJwt(audience: 'access' | 'refresh', sessionId: string, generation?: number) {
    return new SignJWT({ generation })
      .setProtectedHeader({ alg: 'HS256' })
      .setAudience(audience)
      .setSubject(sessionId)
      .setJti(randomUUID());
  }

  async function verifyJwt(audience: 'access' | 'refresh', token: string): Promise<Claims> {
    try {
      return (await jwtVerify<Claims>(token, key, { audience, algorithms: ['HS256'] })).payload;
    } catch {
      throw new ApiError('unauthorized');
    }
  }

  return {
    async signTokenPair(sessionId: string, generation: number) {
      return {
        accessToken: await createJwt('access', sessionId)
          .setExpirationTime(ACCESS_TOKEN_LIFETIME)
          .sign(key),
        // It expires with its session.
        refreshToken: await createJwt('refresh', sessionId, generation).sign(key),
      };
    },

    /** Returns the session id, or throws 401. */
    async verifyAccessToken(token: unknown): Promise<string> {
      if (typeof token !== 'string') throw new ApiError('unauthorized');
      let claims = verifiedAccessTokens.get(token);
      if (!claims || claims.exp * 1000 <= Date.now()) {
        claims = await verifyJwt('access', token);
        verifiedAccessTokens.set(token, claims);
      }
      return claims.sub;
    },

    async verifyRefreshToken(token: string) {
      const { sub: sessionId, generation } = await verifyJwt('refresh', token);
      return { sessionId, generation };
    },

    /** A keyed hash, because all million six-digit codes could be tried against a plain one. */
    hashSignInCode(address: string, code: string): Buffer {
      return createHmac('sha256', key).update(`sign-in code:${address}:${code}`).digest();
    },
  };
}
