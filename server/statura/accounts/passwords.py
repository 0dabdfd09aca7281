"""Password hashing. Keyboards differ in how they encode an accented letter, hence NFC."""

import unicodedata

from werkzeug.security import check_password_hash, generate_password_hash


def hash_password(password: str) -> str:
    return generate_password_hash(unicodedata.normalize("NFC", password))


def is_password_correct(password_hash: str, password: str) -> bool:
    return check_password_hash(password_hash, unicodedata.normalize("NFC", password))
