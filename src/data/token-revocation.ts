import { ApiError } from '@/src/api/errors';
import { revokeToken } from '@/src/api/session';
import type { Services, TokenStorage } from '@/src/services';

/** Keeps `token` for `revokePendingTokens`, and stops the pushes that it receives until then. */
export async function deferRevocation(
  { tokenStorage, notifications }: Services,
  token: string,
): Promise<void> {
  // iOS unregisters without a network. Android cannot, so its pushes stop at the revocation.
  notifications.unregisterPushToken().catch(() => {});
  await tokenStorage.setUnrevokedTokens([...(await tokenStorage.listUnrevokedTokens()), token]);
}

/** A token whose request fails stays stored for the next call. */
export async function revokePendingTokens(tokenStorage: TokenStorage): Promise<void> {
  for (const token of await tokenStorage.listUnrevokedTokens()) {
    const isRevoked = await revokeToken(token).then(
      () => true,
      (error: unknown) => error instanceof ApiError && error.status === 401,
    );
    if (!isRevoked) return;
    // Read again, because a sign-out may have added a token during the request.
    const tokens = await tokenStorage.listUnrevokedTokens();
    await tokenStorage.setUnrevokedTokens(tokens.filter((other) => other !== token));
  }
}
