"""Converts a registry study to table rows."""

import re
from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass

from linnet.trials.eligibility.criteria import parse_criteria, unescape_markdown
from linnet.trials.eligibility.requirements import RequirementKind, extract_requirements
from linnet.trials.importing.classification import classify_trial, find_title_families
from linnet.trials.importing.registry import Contact, Location, Protocol
from linnet.trials.schemas import (
    Coordinates,
    TrialContact,
    TrialContent,
    TrialSite,
    TrialStatus,
)
from linnet.tumours.normalisation import normalise_medical_text
from linnet.tumours.recognition import list_broader_families

Row = dict[str, object]

_STATUSES = {
    "RECRUITING": TrialStatus.RECRUITING,
    "AVAILABLE": TrialStatus.RECRUITING,
    "NOT_YET_RECRUITING": TrialStatus.NOT_YET_RECRUITING,
    "ENROLLING_BY_INVITATION": TrialStatus.BY_INVITATION,
    "SUSPENDED": TrialStatus.SUSPENDED,
    "TEMPORARILY_NOT_AVAILABLE": TrialStatus.SUSPENDED,
    "UNKNOWN": TrialStatus.UNKNOWN,
}
_PHASES = {"EARLY_PHASE1": 1, "PHASE1": 1, "PHASE2": 2, "PHASE3": 3, "PHASE4": 4}
_BULLET = re.compile(r"^[ \t]*\* ", re.MULTILINE)


@dataclass(frozen=True)
class TrialRows:
    trial: Row
    document: Row
    words: Row
    locations: list[Row]


def convert_study(protocol: Protocol, source_name: str) -> TrialRows:
    trial_id = protocol.identification_module.nct_id
    status = _convert_status(protocol.status_module.overall_status)
    content = _build_content(protocol, status, source_name)
    # A closed trial has no open site, so it is located by all of its sites.
    sites = [site for site in content.sites if site.status.is_open or not status.is_open]
    country_counts = Counter(site.country for site in sites if site.country)
    families = classify_trial(protocol)
    topic_text = _build_topic_text(protocol)
    trial: Row = {
        "id": trial_id,
        "title": protocol.identification_module.brief_title,
        "status": status,
        "phases": sorted(
            {_PHASES[name] for name in protocol.design_module.phases & _PHASES.keys()}
        ),
        "updated_on": protocol.status_module.last_update_post_date_struct.value,
        "minimum_age_years": protocol.eligibility_module.minimum_age,
        "maximum_age_years": protocol.eligibility_module.maximum_age,
        "site_count": len(sites),
        "countries": [country for country, _ in country_counts.most_common()],
        "families": sorted(families),
        "families_with_broader": sorted(families | list_broader_families(families)),
        "title_families": sorted(find_title_families(protocol.identification_module.brief_title)),
        **{kind.value: None for kind in RequirementKind},
        **{requirement.kind.value: requirement.value for requirement in content.requirements},
    }
    document: Row = {
        "trial_id": trial_id,
        "content": content.model_dump(mode="json", exclude_defaults=True),
    }
    words: Row = {
        "trial_id": trial_id,
        "topic_text": topic_text,
        "full_text": f"{topic_text} {normalise_medical_text(content.summary)}",
    }
    return TrialRows(trial, document, words, _build_locations(trial_id, status, sites))


def _convert_status(registry_status: str) -> TrialStatus:
    return _STATUSES.get(registry_status, TrialStatus.CLOSED)


def _build_content(protocol: Protocol, status: TrialStatus, source_name: str) -> TrialContent:
    criteria = parse_criteria(protocol.eligibility_module.eligibility_criteria)
    interventions = protocol.arms_interventions_module.interventions
    contacts_and_locations = protocol.contacts_locations_module
    return TrialContent(
        source_name=source_name,
        summary=unescape_markdown(_BULLET.sub("• ", protocol.description_module.brief_summary)),
        sponsor=protocol.sponsor_collaborators_module.lead_sponsor.name,
        is_observational=protocol.design_module.study_type == "OBSERVATIONAL",
        sex=protocol.eligibility_module.sex,
        conditions=list(protocol.conditions_module.conditions),
        interventions=list(dict.fromkeys(item.name for item in interventions if item.name)),
        criteria=criteria,
        requirements=extract_requirements(criteria, protocol.identification_module.titles),
        contacts=_convert_contacts(contacts_and_locations.central_contacts),
        sites=[_convert_site(location, status) for location in contacts_and_locations.locations],
    )


def _convert_site(location: Location, trial_status: TrialStatus) -> TrialSite:
    point = location.geo_point
    # Sites keep a stale "recruiting" after their trial has stopped.
    site_status = location.status if trial_status.is_open else None
    return TrialSite(
        facility=location.facility,
        city=location.city,
        country=location.country,
        status=_convert_status(site_status) if site_status else trial_status,
        coordinates=Coordinates(latitude=point.lat, longitude=point.lon) if point else None,
        contacts=_convert_contacts(location.contacts),
    )


def _convert_contacts(contacts: Iterable[Contact]) -> list[TrialContact]:
    return [
        TrialContact(
            name=contact.name,
            phone=contact.phone,
            phone_extension=contact.phone_ext,
            email=contact.email,
        )
        for contact in contacts
        if contact.phone or contact.email
    ]


def _build_topic_text(protocol: Protocol) -> str:
    identification = protocol.identification_module
    interventions = protocol.arms_interventions_module.interventions
    texts = [
        identification.nct_id,
        identification.acronym,
        *identification.titles,
        *protocol.conditions_module.conditions,
        *protocol.conditions_module.keywords,
        *(name for item in interventions for name in (item.name, *item.other_names)),
    ]
    return normalise_medical_text(" ".join(texts))


def _build_locations(trial_id: str, status: TrialStatus, sites: list[TrialSite]) -> list[Row]:
    cities_by_coordinates = {site.coordinates: site.city for site in sites if site.coordinates}
    return [
        {
            "trial_id": trial_id,
            "latitude": coordinates.latitude,
            "longitude": coordinates.longitude,
            "city": city,
            "is_open": status.is_open,
        }
        for coordinates, city in cities_by_coordinates.items()
    ]
