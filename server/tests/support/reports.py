"""Builds reports through the HTTP API. Keyword arguments override the camelCase JSON fields."""

from io import BytesIO
from uuid import uuid4

from PIL import Image

AUTHOR_EMAIL = "marc@example.com"
CLIENT_EMAIL = "camille@example.com"


def create_id():
    return str(uuid4())


def encode_image(size=(64, 48), color="steelblue", image_format="JPEG", mode="RGB"):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format)
    return output.getvalue()


def build_client(**overrides):
    return {"id": create_id(), "name": "Camille Laurent", "email": CLIENT_EMAIL, **overrides}


def build_signature(**overrides):
    strokes = [[{"x": 20, "y": 80}, {"x": 190, "y": 120}]]
    return {"width": 350, "height": 520, "strokes": strokes, **overrides}


def build_photo(**overrides):
    photo = {"id": create_id(), "takenAt": "2027-01-09T08:32:00Z", "captureSource": "camera"}
    return {**photo, **overrides}


def build_zone(**overrides):
    zone = {"id": create_id(), "name": "Front", "note": "Scratch", "condition": "good"}
    return {**zone, "photos": [], **overrides}


def build_submission(**overrides):
    """By default one zone with a note and no photo, so that nothing has to be uploaded."""
    return {
        "type": "vehicle",
        "subject": "GH-482-KL",
        "language": "en",
        "timeZone": "Europe/Paris",
        "client": build_client(),
        "authorName": "Marc Petit",
        "signerName": "Camille Laurent",
        "createdAt": "2027-01-09T08:30:00Z",
        "signedAt": "2027-01-09T08:41:07Z",
        "signature": build_signature(),
        "zones": [build_zone()],
        **overrides,
    }


def post_photo(http_client, photo_id, jpeg_bytes=None):
    content = encode_image() if jpeg_bytes is None else jpeg_bytes
    return http_client.post("/photos", data={"id": photo_id}, files={"file": ("a.jpg", content)})


def put_logo(http_client, image_bytes=None):
    content = encode_image(image_format="PNG") if image_bytes is None else image_bytes
    return http_client.put("/workspace/logo", files={"file": ("logo.png", content)})


def put_report(http_client, submission, report_id=None):
    return http_client.put(f"/reports/{report_id or create_id()}", json=submission)


def send_report(http_client, report_id, **overrides):
    body = {"idempotencyKey": create_id(), **overrides}
    return http_client.post(f"/reports/{report_id}/send", json=body)


def create_uploaded_photo(http_client, jpeg_bytes=None, **overrides):
    """Upload a photo and return its entry for `build_zone(photos=...)`."""
    photo = build_photo(**overrides)
    post_photo(http_client, photo["id"], jpeg_bytes).raise_for_status()
    return photo


def create_signed_report(http_client, **overrides):
    """Store a report, by default with one photo, and return its id. No credit is consumed."""
    if "zones" not in overrides:
        overrides["zones"] = [build_zone(photos=[create_uploaded_photo(http_client)])]
    return put_report(http_client, build_submission(**overrides)).raise_for_status().json()["id"]


def create_sending_report(http_client, **overrides):
    """Store and send a report, and return its id. `run_pending_tasks()` then delivers it."""
    report_id = create_signed_report(http_client, **overrides)
    send_report(http_client, report_id).raise_for_status()
    return report_id


def get_report(http_client, report_id):
    return http_client.get(f"/reports/{report_id}").raise_for_status().json()


def get_first_photo(http_client, report_id):
    return get_report(http_client, report_id)["zones"][0]["photos"][0]


def list_report_ids(http_client, **params):
    page = http_client.get("/reports", params=params).raise_for_status().json()
    return [item["id"] for item in page["items"]]


def get_delivery_states(http_client, report_id):
    deliveries = http_client.get(f"/reports/{report_id}/deliveries").raise_for_status().json()
    return {delivery["email"]: delivery["state"] for delivery in deliveries}


def download_media(http_client, key):
    link = http_client.get(f"/media/{key}/link").raise_for_status().json()
    return http_client.get(link["url"]).raise_for_status().content


def download_pdf(http_client, report_id):
    return download_media(http_client, get_report(http_client, report_id)["pdfKey"])
