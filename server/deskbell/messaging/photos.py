import io
import uuid
from dataclasses import dataclass
from typing import IO

from django.core.files.base import ContentFile
from PIL import Image, ImageOps
from PIL.ExifTags import Base

FORMATS = ["JPEG", "PNG", "WEBP", "GIF"]
MAX_MEGAPIXELS = 50
PHOTO_SIDE = 1600
THUMBNAIL_SIDE = 640
JPEG_QUALITY = 80


class UnreadablePhotoError(ValueError):
    pass


class OversizedPhotoError(UnreadablePhotoError):
    pass


@dataclass(frozen=True)
class Photo:
    file: ContentFile[bytes]
    thumbnail: ContentFile[bytes]
    width: int
    height: int


def transcode_photo(source: IO[bytes]) -> Photo:
    """Re-encode `source` as an upright JPEG with no metadata, and so with no location."""
    try:
        with Image.open(source, formats=FORMATS) as original:
            if original.width * original.height > MAX_MEGAPIXELS * 1_000_000:
                raise Image.DecompressionBombError(f"size={original.size}")
            original.thumbnail((PHOTO_SIDE, PHOTO_SIDE))
            image = _convert_to_rgb(original)
            # `exif_transpose` rewrites an image's other tags, and fails on a malformed one.
            image.getexif()[Base.Orientation] = original.getexif().get(Base.Orientation, 1)
        ImageOps.exif_transpose(image, in_place=True)
        file, (width, height) = _encode_jpeg(image), image.size
        image.thumbnail((THUMBNAIL_SIDE, THUMBNAIL_SIDE))
        return Photo(file, _encode_jpeg(image), width, height)
    except Image.DecompressionBombError as error:
        raise OversizedPhotoError(f"source exceeds {MAX_MEGAPIXELS} megapixels") from error
    except Exception as error:
        # Pillow reports malformed input with many exception types, such as IndexError.
        raise UnreadablePhotoError(f"source cannot be decoded: {error}") from error


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    """Return the pixels of `image` on white, without its metadata."""
    if image.mode == "I;16":
        # `convert` clips 16-bit gray values at 255 instead of scaling them.
        image = image.point(lambda value: value / 256)
    foreground = image.convert("RGBA")
    result = Image.new("RGB", image.size, "white")
    result.paste(foreground, mask=foreground)
    return result


def _encode_jpeg(image: Image.Image) -> ContentFile[bytes]:
    output = io.BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return ContentFile(output.getvalue(), name=f"{uuid.uuid4()}.jpg")
