import secrets
from datetime import timedelta

from django.core.mail import send_mail
from django.utils.crypto import salted_hmac

CODE_LIFETIME = timedelta(minutes=10)

SUBJECTS = {"en": "{code} is your Nojor sign-in code", "bn": "নজরে সাইন ইন করার কোড {code}"}
BODIES = {
    "en": (
        "Your Nojor sign-in code is {code}\n"
        "It works once, for 10 minutes. Do not share it with anyone.\n"
        "If you did not ask for it, you can ignore this email."
    ),
    "bn": (
        "নজরে সাইন ইন করার কোড {code}\n"
        "কোডটি ১০ মিনিটের মধ্যে একবার ব্যবহার করা যাবে। এটি কাউকে জানাবেন না।\n"
        "আপনি কোড না চেয়ে থাকলে এই ইমেইলটি উপেক্ষা করুন।"
    ),
}


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06}"


def hash_code(*, email: str, code: str) -> str:
    """Keyed with SECRET_KEY, because a plain hash of six digits is reversed by enumeration."""
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()


def send_code_mail(*, email: str, code: str, language: str) -> None:
    """The mail is in both languages, with `language` first."""
    languages = [language, *(BODIES.keys() - {language})]
    body = "\n\n".join(BODIES[body_language] for body_language in languages)
    send_mail(SUBJECTS[language].format(code=code), body.format(code=code), None, [email])
