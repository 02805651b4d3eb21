import io

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_jpeg(size=(40, 30), **options):
    return encode_image(Image.new("RGB", size, "red"), **options)
