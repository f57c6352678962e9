from io import BytesIO

from PIL import Image

from crumbnote.core.errors import ApiError, ErrorCode

MAX_PIXEL_COUNT = 52_000_000


def validate_jpeg(content: bytes) -> None:
    """Raise ApiError unless `content` decodes to its end as a JPEG image."""
    try:
        with Image.open(BytesIO(content), formats=["JPEG"]) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            # Decoding at the smallest scale still reads every byte, in a fraction of the time.
            image.draft("L", (1, 1))
            image.load()
    except Image.DecompressionBombError as error:
        message = f"The image exceeds {MAX_PIXEL_COUNT} pixels."
        raise ApiError(ErrorCode.INVALID_PHOTO, message) from error
    except (OSError, ValueError) as error:
        raise ApiError(ErrorCode.INVALID_PHOTO) from error
