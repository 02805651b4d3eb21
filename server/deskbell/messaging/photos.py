import io
import uuid
from dataclasses import dataclass
from typing import IO

from django.core.files.base import ContentFile
from PIL import Image, ImageOps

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
            upright = ImageOps.exif_transpose(original).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise OversizedPhotoError(f"source exceeds {MAX_MEGAPIXELS} megapixels") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnreadablePhotoError(f"source cannot be decoded: {error}") from error

    image = Image.new("RGB", upright.size, "white")
    image.paste(upright, mask=upright)
    file = _encode_jpeg(image)
    image.thumbnail((THUMBNAIL_SIDE, THUMBNAIL_SIDE))
    return Photo(file, _encode_jpeg(image), *upright.size)


def _encode_jpeg(image: Image.Image) -> ContentFile[bytes]:
    output = io.BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return ContentFile(output.getvalue(), name=f"{uuid.uuid4()}.jpg")
