import nanoid

ID_MAX_LENGTH = 64
ID_PATTERN = rf"[A-Za-z0-9_-]{{1,{ID_MAX_LENGTH}}}"


def generate_id() -> str:
    return nanoid.generate()
