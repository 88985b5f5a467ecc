"""Photos in the back office's pages."""

from django.utils.html import format_html
from django.utils.safestring import SafeString

from photos.links import build_photo_path


def render_thumbnail(photo_id: str | None, *, is_signed: bool) -> str:
    if photo_id is None:
        return ""
    path = build_photo_path(photo_id, is_thumbnail=True, is_signed=is_signed)
    return format_html('<img class="thumbnail" src="{}" alt="" loading="lazy">', path)


def render_photo(photo_id: str, *, is_signed: bool) -> SafeString:
    path = build_photo_path(photo_id, is_signed=is_signed)
    return format_html('<a href="{0}"><img class="photo" src="{0}" alt="Photo"></a>', path)
