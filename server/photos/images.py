"""Validates an uploaded image and re-encodes it upright, with no metadata."""

import warnings
from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image, ImageOps

from core.errors import InvalidInputError, TooLargeError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
LONG_EDGE_PX = 1600
JPEG_QUALITY = 80
# Twenty thumbnails and their feed page have to fit in 200 KB.
THUMBNAIL_SIZE_PX = (192, 192)
THUMBNAIL_QUALITY = 60
TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

# MAX_PIXEL_COUNT is lower than the size that Pillow warns about, and has its own error.
warnings.simplefilter("ignore", Image.DecompressionBombWarning)


@dataclass(frozen=True)
class EncodedPhoto:
    jpeg: bytes
    webp_thumbnail: bytes


def convert_and_shrink(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Pillow clips 16-bit samples to 255 instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    # An opaque photo is not converted, because each copy takes 8 MB of a worker's memory.
    if image.mode != "RGB" or image.has_transparency_data:
        image = image.convert("RGBA")
    image.thumbnail((LONG_EDGE_PX, LONG_EDGE_PX))
    return image


def find_upright_transposition(image: Image.Image) -> Image.Transpose | None:
    """`ImageOps.exif_transpose` also encodes every tag again, and fails on a damaged one."""
    try:
        return TRANSPOSITIONS_BY_ORIENTATION.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    except Exception:
        # Pillow has no common exception type for unreadable EXIF data.
        return None


def decode_image(content: bytes) -> Image.Image:
    """Decode `content` to upright RGB or RGBA pixels of at most `LONG_EDGE_PX`."""
    too_many_pixels = TooLargeError(
        "photo_too_large", f"photo must have at most {MAX_PIXEL_COUNT} pixels", field="photo"
    )
    try:
        image: Image.Image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise too_many_pixels
        image.draft(None, (LONG_EDGE_PX, LONG_EDGE_PX))
        image.load()
    except Image.DecompressionBombError as error:
        raise too_many_pixels from error
    except (EOFError, OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError(
            "invalid_photo", "photo must be a complete JPEG, PNG or WebP image", field="photo"
        ) from error
    transposition = find_upright_transposition(image)
    image = convert_and_shrink(image)
    return image if transposition is None else image.transpose(transposition)


def encode_image(image: Image.Image, image_format: str, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, image_format, quality=quality)
    return output.getvalue()


def encode_photo(content: bytes) -> EncodedPhoto:
    decoded_image = decode_image(content)
    # A new image inherits no EXIF, XMP, comment or colour profile.
    image = Image.new("RGB", decoded_image.size, "white")
    image.paste(decoded_image, mask=decoded_image if decoded_image.mode == "RGBA" else None)
    thumbnail = ImageOps.fit(image, THUMBNAIL_SIZE_PX)
    return EncodedPhoto(
        jpeg=encode_image(image, "JPEG", JPEG_QUALITY),
        webp_thumbnail=encode_image(thumbnail, "WEBP", THUMBNAIL_QUALITY),
    )
