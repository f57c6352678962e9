import random
from collections import Counter
from contextlib import closing
from http.client import HTTPConnection
from io import BytesIO

from PIL import Image

from crumbnote.accounts.authentication import issue_tokens
from crumbnote.accounts.services import register_purchase

PHOTO_PATH = "/photos/0b9c1f4e-6a52-4d0e-9a57-3f2f5c1d7e10"
OTHER_PHOTO_PATH = "/photos/7d3e2a90-1c4b-4f68-8b21-5e9a0c6d4f32"
QUESTION = {"question": "Why is my crumb dense?"}


def create_account(name):
    return register_purchase(
        payment_id=f"payment-{name}", email=f"{name}@example.com", current_account=None
    )


def build_auth_headers(account):
    return {"Authorization": f"Bearer {issue_tokens(account)['accessToken']}"}


def create_image(seed=0, size=(64, 48), image_format="JPEG", **options):
    pixels = random.Random(seed).randbytes(size[0] * size[1] * 3)
    output = BytesIO()
    Image.frombytes("RGB", size, pixels).save(output, image_format, **options)
    return output.getvalue()


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]


def get_error(response):
    return response.status_code, response.json()["code"]


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def refresh(instance):
    instance.refresh_from_db()
    return instance


def count_outcomes(responses):
    """Count successful responses by status and failed ones by error code."""
    return Counter(
        response.status_code if response.is_success else response.json()["code"]
        for response in responses
    )


def open_raw_request(client, method, path, headers):
    """Send only the headers of a request; the caller controls the body and the connection."""
    connection = HTTPConnection(client.base_url.host, client.base_url.port, timeout=10)
    connection.request(method, path, headers={**client.headers, **headers})
    return closing(connection)
