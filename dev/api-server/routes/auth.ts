import { HttpError } from "@/dev/api-server/http";
import type { AddRoute } from "@/dev/api-server/router";
import type { User } from "@/types/api";

function getSignedInUser({ user }: { user: User | null }): User {
  if (!user) throw new HttpError(401, "not_authenticated");
  return user;
}

export function addAuthRoutes(addRoute: AddRoute) {
  const usersByAccessToken = new Map<string, User>();
  const usersByRefreshToken = new Map<string, User>();
  const accounts: { user: User; password: string }[] = [];
  let tokenCount = 0;

  function issueTokens(user: User) {
    tokenCount += 1;
    const tokens = { access: `access-${tokenCount}`, refresh: `refresh-${tokenCount}` };
    usersByAccessToken.set(tokens.access, user);
    usersByRefreshToken.set(tokens.refresh, user);
    return { ...tokens, user };
  }

  addRoute("POST", "/auth/login", ({ body }) => {
    const account = accounts.find(
      ({ user, password }) => user.username === body.username && password === body.password,
    );
    if (!account) throw new HttpError(401, "invalid_credentials");
    return issueTokens(account.user);
  });

  addRoute("POST", "/auth/refresh", ({ body }) => {
    const user = usersByRefreshToken.get(body.refresh);
    if (!user) throw new HttpError(401, "invalid_token");
    return issueTokens(user);
  });

  addRoute("POST", "/auth/logout", ({ body }) => void usersByRefreshToken.delete(body.refresh));
  addRoute("GET", "/me", getSignedInUser);
  addRoute("PATCH", "/me", getSignedInUser);
  addRoute("GET", "/me/device-records", () => ({ reportCount: 0, followCount: 0 }));

  return {
    issueTokens,
    findUser: (accessToken: string) => usersByAccessToken.get(accessToken) ?? null,
    expireAccessTokens: () => usersByAccessToken.clear(),
    revokeRefreshTokens: () => usersByRefreshToken.clear(),

    /** Returns what a sign-in returns. The default user is field staff. */
    addUser(overrides: Partial<User> = {}, password = "password") {
      const id = `user-${accounts.length + 1}`;
      const isStaff = overrides.role !== "citizen";
      const user: User = {
        id,
        role: "field",
        name: isStaff ? "Field engineer" : "",
        username: isStaff ? id : null,
        email: isStaff ? "" : `${id}@example.org`,
        phone: "",
        agencyId: isStaff ? "north" : null,
        agencyName: isStaff ? "North City Works" : null,
        agencyNameBn: isStaff ? "উত্তর নগর পূর্ত" : null,
        isReadOnly: false,
        isContractor: false,
        ...overrides,
      };
      accounts.push({ user, password });
      return issueTokens(user);
    },
  };
}
