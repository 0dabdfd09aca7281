"""Reads of one user's scans. Another account's scan is indistinguishable from a missing one."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Text, func, literal_column, select, tuple_

from statura.errors import ErrorCode, InvalidInputError, NotFoundError
from statura.extensions import db
from statura.scans.models import Scan
from statura.scans.schemas import ID_PREFIX_LENGTH, PageQuery, ScanRevision, Tag, normalize_tag
from statura.web.schemas import Instant

# The captured_at and id of the previous page's last scan.
SortKey = tuple[Instant, UUID]
SORT_KEY_ADAPTER = TypeAdapter(SortKey)
ID_PREFIX = func.left(Scan.id.cast(Text), ID_PREFIX_LENGTH)


@dataclass(frozen=True)
class Page:
    items: Sequence[Scan]
    next_cursor: str | None


def get_scan(user_id: UUID, scan_id: UUID, *, for_update: bool = False) -> Scan:
    scan = db.session.get(Scan, scan_id, with_for_update=for_update or None)
    if scan is None or scan.user_id != user_id:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"scan {scan_id} does not exist")
    return scan


def find_repeated_scan(user_id: UUID, scan_id: UUID) -> Scan | None:
    """Return the scan that an earlier request created with this client-supplied id, if any."""
    return get_scan(user_id, scan_id) if db.session.get(Scan, scan_id) else None


def list_scans(user_id: UUID, query: PageQuery) -> Page:
    limit = query.limit
    statement = (
        select(Scan)
        .where(Scan.user_id == user_id)
        .order_by(Scan.captured_at.desc(), Scan.id.desc())
        .limit(limit + 1)
    )
    if query.cursor is not None:
        statement = statement.where(
            tuple_(Scan.captured_at, Scan.id) < _decode_cursor(query.cursor)
        )
    if query.id_prefixes is not None:
        statement = statement.where(ID_PREFIX.in_(query.id_prefixes.split(",")))
    scans = db.session.scalars(statement).all()
    return Page(scans[:limit], _encode_cursor(scans[limit - 1]) if len(scans) > limit else None)


def compute_scan_revision(user_id: UUID) -> ScanRevision:
    # xmin, the transaction that last wrote the row, distinguishes an edit that was undone. The
    # row's values distinguish a restored database, whose transaction ids repeat earlier ones.
    row_hash = func.hash_record_extended(
        literal_column(Scan.__tablename__), literal_column("xmin::text::bigint")
    )
    rows = db.session.execute(
        select(ID_PREFIX, func.sum(row_hash)).where(Scan.user_id == user_id).group_by(ID_PREFIX)
    ).all()
    return ScanRevision(
        revision=str(sum(hash_sum for _, hash_sum in rows)),
        revisions_by_id_prefix={id_prefix: str(hash_sum) for id_prefix, hash_sum in rows},
    )


def list_tags(user_id: UUID) -> list[Tag]:
    """Return tags by descending use. Labels that differ by case take their commonest spelling."""
    labels = select(func.unnest(Scan.tags).label("label")).where(Scan.user_id == user_id).subquery()
    rows = db.session.execute(
        select(labels.c.label, func.count())
        .group_by(labels.c.label)
        .order_by(func.count().desc(), labels.c.label)
    )
    tags: dict[str, Tag] = {}
    for label, usage_count in rows:
        unused_tag = Tag(user_id=user_id, label=label, usage_count=0)
        tags.setdefault(normalize_tag(label), unused_tag).usage_count += usage_count
    return sorted(tags.values(), key=lambda tag: (-tag.usage_count, normalize_tag(tag.label)))


def _encode_cursor(scan: Scan) -> str:
    return urlsafe_b64encode(SORT_KEY_ADAPTER.dump_json((scan.captured_at, scan.id))).decode()


def _decode_cursor(cursor: str) -> SortKey:
    try:
        return SORT_KEY_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError(
            ErrorCode.VALIDATION_FAILED, "cursor is not the nextCursor of a page"
        ) from error
