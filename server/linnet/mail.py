import asyncio
from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import unquote, urlsplit

import aiosmtplib
from sqlalchemy.orm import Session

from linnet.database import run_after_commit
from linnet.jobs import celery_app
from linnet.settings import get_settings


def enqueue_mail(
    session: Session, recipient: str, subject: str, body: str, expires_in: timedelta
) -> None:
    """Send a plain-text message after session commits, retrying for at most expires_in."""
    job = send_mail.s(recipient, subject, body)
    # argsrepr replaces the arguments in Celery's logs.
    job.options.update(expires=expires_in.total_seconds(), argsrepr="(redacted)")
    run_after_commit(session, job.apply_async)


@celery_app.task(
    autoretry_for=(aiosmtplib.SMTPException, OSError),
    retry_backoff=True,
    retry_backoff_max=60,
    max_retries=None,
)
def send_mail(recipient: str, subject: str, body: str) -> None:
    settings = get_settings()
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = recipient
    message["Subject"] = " ".join(subject.split())
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=urlsplit(settings.public_url).hostname)
    message.set_content(body)

    url = settings.smtp_url
    asyncio.run(
        aiosmtplib.send(
            message,
            hostname=url.host,
            port=url.port,
            username=url.username and unquote(url.username),
            password=url.password and unquote(url.password),
            use_tls=url.scheme == "smtps",
            # smtp:// requires STARTTLS. Only smtp+insecure:// sends in the clear.
            start_tls=url.scheme not in ("smtps", "smtp+insecure"),
        )
    )
