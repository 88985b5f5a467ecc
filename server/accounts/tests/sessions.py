from accounts.tests.factories import PASSWORD


def post_login(client, username, password=PASSWORD, **extra):
    return client.post("/auth/login", {"username": username, "password": password}, **extra)


def get_profile_status(client, access):
    return client.get("/me", headers={"Authorization": f"Bearer {access}"}).status_code


def post_refresh(client, refresh):
    return client.post("/auth/refresh", {"refresh": refresh})
