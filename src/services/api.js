import { Problem } from "@voltdocket/domain/problem";

const isRefusal = (error) => error.status === 401;

// Requests that find the same tokens expired share one renewal.
const renewals = new WeakMap();

/**
 * The API client of one user on one server. `credentials` has `tokens()`, which is null while that user is not
 * signed in, `renewed(reply, oldTokens)` and `refused(problem, oldTokens)`.
 */
export function createApi({ send, serverAddress, credentials }) {
  function currentTokens() {
    const tokens = credentials.tokens();
    if (!tokens) throw new Problem("notSignedIn");
    return tokens;
  }

  /** Only a refusal signs the user out. With no answer they stay signed in and work offline. */
  async function renew(tokens) {
    try {
      const body = { refreshToken: tokens.refreshToken };
      await credentials.renewed(await send({ serverAddress, method: "POST", path: "/auth/refresh", body }), tokens);
    } catch (error) {
      if (isRefusal(error)) await credentials.refused(error, tokens);
      throw error;
    } finally {
      renewals.delete(tokens);
    }
  }

  async function request(options) {
    const tokens = currentTokens();
    try {
      return await send({ ...options, serverAddress, token: tokens.token });
    } catch (error) {
      if (!isRefusal(error)) throw error;
    }
    if (currentTokens() === tokens) {
      if (!renewals.has(tokens)) renewals.set(tokens, renew(tokens));
      await renewals.get(tokens);
    }
    return send({ ...options, serverAddress, token: currentTokens().token });
  }

  return apiOn(request);
}

/** A body is JSON or a Uint8Array. Options are `params`, `signal`, and `bytes` for a reply as a Uint8Array. */
export function apiOn(request) {
  const withBody =
    (method) =>
    (path, body = {}, options) =>
      request({ ...options, method, path, body });
  return {
    request,
    get: (path, params, options) => request({ ...options, method: "GET", path, params }),
    post: withBody("POST"),
    put: withBody("PUT"),
    patch: withBody("PATCH"),
    delete: (path, options) => request({ ...options, method: "DELETE", path }),
  };
}
