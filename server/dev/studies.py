"""Builds invented records in the registry's format, for the seed, tests and benchmarks."""

from collections.abc import Sequence

Record = dict[str, object]

TOWNS = {
    "Belfast": ("United Kingdom", 54.597, -5.925),
    "Birmingham": ("United Kingdom", 52.481, -1.900),
    "Boston": ("United States", 42.358, -71.060),
    "Bristol": ("United Kingdom", 51.455, -2.597),
    "Cambridge": ("United Kingdom", 52.200, 0.117),
    "Cardiff": ("United Kingdom", 51.480, -3.180),
    "Dublin": ("Ireland", 53.333, -6.249),
    "Edinburgh": ("United Kingdom", 55.952, -3.196),
    "Glasgow": ("United Kingdom", 55.865, -4.258),
    "Heidelberg": ("Germany", 49.408, 8.691),
    "Leeds": ("United Kingdom", 53.807, -1.505),
    "Liverpool": ("United Kingdom", 53.411, -2.978),
    "London": ("United Kingdom", 51.509, -0.126),
    "Manchester": ("United Kingdom", 53.481, -2.237),
    "Nottingham": ("United Kingdom", 52.954, -1.150),
    "Sheffield": ("United Kingdom", 53.383, -1.466),
}


def build_site(town: str, status: str | None = None) -> Record:
    country, latitude, longitude = TOWNS[town]
    return {
        "facility": f"{town} Example Hospital",
        "status": status,
        "city": town,
        "country": country,
        "geoPoint": {"lat": latitude, "lon": longitude},
        "contacts": [{"name": "Research nurses", "email": f"{town.lower()}@example.com"}],
    }


def build_eligibility_text(inclusion: Sequence[str], exclusion: Sequence[str]) -> str:
    return "\n".join(
        [
            "Inclusion Criteria:\n",
            *(f"* {line}" for line in inclusion),
            "\nExclusion Criteria:\n",
            *(f"* {line}" for line in exclusion),
        ]
    )


def build_study(
    trial_id: str,
    *,
    title: str = "A study",
    status: str = "RECRUITING",
    summary: str = "",
    conditions: Sequence[str] = ("Glioblastoma",),
    treatments: Sequence[str] = (),
    phases: Sequence[int] = (),
    minimum_age: str | None = None,
    maximum_age: str | None = None,
    inclusion: Sequence[str] = (),
    exclusion: Sequence[str] = (),
    sites: Sequence[Record] = (),
    updated_on: str = "2026-01-15",
) -> Record:
    contact = {"name": "Trials office", "phone": "0113 496 0100", "email": "trials@example.com"}
    return {
        "protocolSection": {
            "identificationModule": {"nctId": trial_id, "briefTitle": title},
            "statusModule": {
                "overallStatus": status,
                "lastUpdatePostDateStruct": {"date": updated_on},
            },
            "sponsorCollaboratorsModule": {"leadSponsor": {"name": "Example Trials Unit"}},
            "descriptionModule": {"briefSummary": summary},
            "conditionsModule": {"conditions": conditions},
            "designModule": {"phases": [f"PHASE{phase}" for phase in phases] or ["NA"]},
            "armsInterventionsModule": {"interventions": [{"name": name} for name in treatments]},
            "eligibilityModule": {
                "eligibilityCriteria": build_eligibility_text(inclusion, exclusion),
                "minimumAge": minimum_age,
                "maximumAge": maximum_age,
            },
            "contactsLocationsModule": {"centralContacts": [contact], "locations": sites},
        }
    }
