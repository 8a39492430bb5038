import base64
import hashlib
from pathlib import Path

from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from linnet.share_links.page.formatting import FILTERS

_PAGE_DIRECTORY = Path(__file__).parent
_STYLESHEET = (_PAGE_DIRECTORY / "styles.css").read_text(encoding="utf-8")
_STYLESHEET_HASH = base64.b64encode(hashlib.sha256(_STYLESHEET.encode()).digest()).decode()

_HEADERS = {
    "Content-Security-Policy": (
        f"default-src 'none'; style-src 'sha256-{_STYLESHEET_HASH}'; img-src data:; "
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}

_environment = Environment(
    loader=FileSystemLoader(_PAGE_DIRECTORY / "templates"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_environment.filters.update(FILTERS)
_environment.globals["stylesheet"] = _STYLESHEET


def render_page(template_name: str, status_code: int = 200, **context: object) -> HTMLResponse:
    html = _environment.get_template(template_name).render(context)
    return HTMLResponse(html, status_code, _HEADERS)
