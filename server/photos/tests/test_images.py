from io import BytesIO

import pytest
from PIL import ExifTags, Image

from core.errors import ApiError
from photos.images import encode_photo
from photos.tests.factories import build_image_bytes


def open_encoded_photo(content):
    return Image.open(BytesIO(encode_photo(content).jpeg))


def get_error_code(content):
    with pytest.raises(ApiError) as error:
        encode_photo(content)
    return error.value.code


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_accepted_format_becomes_jpeg(image_format):
    assert open_encoded_photo(build_image_bytes(image_format=image_format)).format == "JPEG"


def test_large_photo_is_reduced_to_1600_pixels():
    assert open_encoded_photo(build_image_bytes((4000, 3000))).size == (1600, 1200)


def test_small_photo_is_not_enlarged():
    assert open_encoded_photo(build_image_bytes((640, 480))).size == (640, 480)


@pytest.mark.parametrize(
    ("orientation", "expected_size", "expected_corner"),
    [
        (1, (60, 40), (0, 0)),
        (2, (60, 40), (-1, 0)),
        (3, (60, 40), (-1, -1)),
        (4, (60, 40), (0, -1)),
        (5, (40, 60), (0, 0)),
        (6, (40, 60), (-1, 0)),
        (7, (40, 60), (-1, -1)),
        (8, (40, 60), (0, -1)),
    ],
)
def test_exif_orientation_is_applied(orientation, expected_size, expected_corner):
    """`expected_corner` is where the white top-left corner of the stored pixels ends up."""
    image, exif, output = Image.new("RGB", (60, 40)), Image.Exif(), BytesIO()
    image.paste("white", (0, 0, 16, 16))
    exif[ExifTags.Base.Orientation] = orientation
    image.save(output, "JPEG", exif=exif)

    photo = open_encoded_photo(output.getvalue()).convert("L")

    assert (photo.size, photo.getpixel(expected_corner) > 128) == (expected_size, True)


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    content = build_image_bytes(exif=exif, comment="private", xmp=b"private")

    encoded = encode_photo(content)

    assert b"private" not in encoded.jpeg + encoded.webp_thumbnail


def test_transparency_becomes_white():
    content = build_image_bytes(image_format="PNG", mode="RGBA", color=(0, 0, 0, 0))

    assert open_encoded_photo(content).getpixel((0, 0)) == (255, 255, 255)


def test_16_bit_grey_keeps_its_brightness():
    content = build_image_bytes(image_format="PNG", mode="I;16", color=32768)

    assert open_encoded_photo(content).getpixel((0, 0)) == (128, 128, 128)


def test_thumbnail_is_a_small_square():
    thumbnail = encode_photo(build_image_bytes((1600, 1200))).webp_thumbnail

    assert Image.open(BytesIO(thumbnail)).size == (192, 192)


@pytest.mark.parametrize(
    "content",
    [b"", b"<html>", build_image_bytes((800, 600))[:2000], build_image_bytes(image_format="GIF")],
    ids=["empty", "text", "truncated", "gif"],
)
def test_unusable_file_is_refused(content):
    assert get_error_code(content) == "invalid_photo"


def test_over_50_megapixels_is_refused_from_the_header_alone():
    header = build_image_bytes((8000, 7000), "PNG", color=0, mode="1")[:100]

    assert get_error_code(header) == "photo_too_large"


def build_exif_with_a_mistyped_tag():
    """Orientation 6, and an XResolution that holds text instead of a fraction."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "abc"
    make_tag, resolution_tag = b"\x01\x0f", b"\x01\x1a"
    return exif.tobytes().replace(make_tag, resolution_tag)


def test_orientation_is_applied_beside_a_damaged_exif_tag():
    content = build_image_bytes(size=(64, 48), dpi=(72, 72), exif=build_exif_with_a_mistyped_tag())

    assert open_encoded_photo(content).size == (48, 64)


def test_unreadable_exif_is_ignored():
    content = build_image_bytes(size=(64, 48), image_format="PNG", exif=b"not TIFF data")

    assert open_encoded_photo(content).size == (64, 48)
