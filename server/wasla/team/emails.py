from wasla.database import db
from wasla.formatting import SummaryRow, isolate_text
from wasla.i18n import _
from wasla.mail.content import EmailContent, EmailSection
from wasla.mail.models import OutboxEmail
from wasla.mail.outbox import queue_email, register_composer
from wasla.merchants.queries import select_stores
from wasla.team.models import Member, MemberStatus, Role

INVITATION_EMAIL = "invitation"


def queue_invitation(member: Member) -> None:
    queue_email(
        INVITATION_EMAIL,
        merchant_id=member.merchant_id,
        resource_id=member.id,
        to_email=member.email,
        language=member.language,
    )


def describe_stores(member: Member) -> str:
    if member.all_stores:
        return _("All stores")
    return " · ".join(store.name for store in db.session.scalars(select_stores(member)))


@register_composer(INVITATION_EMAIL)
def compose_invitation(email: OutboxEmail) -> EmailContent | None:
    member = db.session.get(Member, email.resource_id)
    if member is None or member.status is MemberStatus.REMOVED:
        return None
    business_name = member.merchant.name
    rows = [
        SummaryRow(_("Your role"), _("Manager") if member.role is Role.MANAGER else _("Staff")),
        SummaryRow(_("Your stores"), describe_stores(member)),
    ]
    return EmailContent(
        merchant=member.merchant,
        subject=_("Join %(business)s on Wasla", business=business_name),
        heading=_("You're invited to the team"),
        paragraphs=[
            _("%(business)s uses Wasla to take payments.", business=isolate_text(business_name)),
            _(
                "To join, install the Wasla app and sign in with %(email)s.",
                email=isolate_text(member.email),
            ),
        ],
        sections=[EmailSection(rows=rows)],
        footnote=_("If you weren't expecting this invitation, you can ignore it."),
    )
