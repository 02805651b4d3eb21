import io
from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image

from deskbell.messaging.photos import OversizedPhotoError, UnreadablePhotoError, transcode_photo
from tests.messaging.images import create_jpeg, encode_image

SIZES = [(40, 30), (6500, 60)]
RED, BLUE, WHITE, GRAY = (255, 0, 0), (0, 0, 255), (255, 255, 255), (128, 128, 128)
ROTATE_CLOCKWISE = 6


def transcode_to_image(content):
    return Image.open(transcode_photo(io.BytesIO(content)).file)


def create_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE
    exif[ExifTags.Base.Make] = "Private"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (37.0, 46.0, 30.0)}
    return exif


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_orientation_is_applied(image_format):
    source = Image.new("RGB", (2000, 1000), BLUE)
    source.paste(RED, (0, 0, 1000, 1000))

    image = transcode_to_image(encode_image(source, image_format, exif=create_exif()))

    assert image.size == (800, 1600)
    assert image.getpixel((400, 100)) == pytest.approx(RED, abs=8)


def test_malformed_exif_tag_does_not_prevent_transcoding():
    make_tag, resolution_tag = b"\x01\x0f\x00\x02", b"\x01\x1b\x00\x02"
    content = create_jpeg((40, 30), exif=create_exif())
    assert make_tag in content

    # The rational YResolution tag now holds a string.
    assert transcode_to_image(content.replace(make_tag, resolution_tag)).size == (30, 40)


def test_location_and_other_metadata_are_removed():
    content = create_jpeg(exif=create_exif(), comment="Private", xmp=b"<x>Private</x>")

    photo = transcode_photo(io.BytesIO(content))

    for file in (photo.file, photo.thumbnail):
        assert b"Private" not in file.read()
        assert not Image.open(file).getexif()


@pytest.mark.parametrize("size", SIZES)
@pytest.mark.parametrize(
    ("image_format", "mode", "color", "expected_color"),
    [
        ("JPEG", "CMYK", (0, 255, 255, 0), RED),
        ("JPEG", "L", 128, GRAY),
        ("PNG", "RGBA", (0, 0, 0, 0), WHITE),
        ("PNG", "LA", (0, 0), WHITE),
        ("PNG", "I;16", 128 * 256, GRAY),
        ("PNG", "1", 1, WHITE),
        ("GIF", "P", RED, RED),
        ("WEBP", "RGB", BLUE, BLUE),
    ],
)
def test_color_survives_each_format_and_mode(image_format, mode, color, expected_color, size):
    image = transcode_to_image(encode_image(Image.new(mode, size, color), image_format))

    assert image.format == "JPEG"
    assert image.getpixel((5, 5)) == pytest.approx(expected_color, abs=8)


def test_transparent_palette_entry_becomes_white():
    content = encode_image(Image.new("P", (40, 30), RED), "GIF", transparency=0)

    assert transcode_to_image(content).getpixel((5, 5)) == pytest.approx(WHITE, abs=8)


@pytest.mark.parametrize(
    ("size", "expected_size", "expected_thumbnail_size"),
    [((4000, 3000), (1600, 1200), (640, 480)), ((40, 30), (40, 30), (40, 30))],
)
def test_photo_is_reduced_but_never_enlarged(size, expected_size, expected_thumbnail_size):
    photo = transcode_photo(io.BytesIO(create_jpeg(size)))

    assert (photo.width, photo.height) == Image.open(photo.file).size == expected_size
    assert Image.open(photo.thumbnail).size == expected_thumbnail_size


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", create_jpeg((400, 300))[:-500], encode_image(Image.new("L", (4, 4)), "TIFF")],
    ids=["empty", "svg", "truncated", "tiff"],
)
def test_undecodable_content_is_refused(content):
    with pytest.raises(UnreadablePhotoError):
        transcode_photo(io.BytesIO(content))


def test_photo_past_the_pixel_limit_is_refused():
    content = encode_image(Image.new("1", (10_000, 5001)), "PNG")

    with pytest.raises(OversizedPhotoError):
        transcode_photo(io.BytesIO(content))


@pytest.mark.filterwarnings("ignore:::PIL")
@given(
    image_format=st.sampled_from(["JPEG", "PNG", "WEBP", "GIF"]),
    changes=st.dictionaries(st.integers(0, 200), st.integers(0, 255), max_size=4),
)
def test_corrupt_file_is_transcoded_or_refused(image_format, changes):
    content = bytearray(encode_image(Image.new("RGB", (8, 8)), image_format, exif=create_exif()))
    for index, value in changes.items():
        content[index % len(content)] = value

    with suppress(UnreadablePhotoError):
        assert transcode_to_image(content).format == "JPEG"
