"""Compares a trial's requirements with what a participant has told us."""

from linnet.clock import get_current_time
from linnet.records.profiles import TrialDetails
from linnet.trials.eligibility.performance import ECOG_GRADES, KPS_SCORES
from linnet.trials.eligibility.requirements import RequirementKind
from linnet.trials.models import Trial
from linnet.trials.schemas import AgeRequirement, ComparisonOutcome, TrialParticipant

# The Karnofsky scores that each ECOG grade spans.
_KPS_BY_ECOG = {0: (90, 100), 1: (70, 80), 2: (50, 60), 3: (30, 40), 4: (10, 20)}

_POSSIBLE_VALUES = {
    RequirementKind.DISEASE_SETTING: ["newly_diagnosed", "recurrent"],
    RequirementKind.IDH_STATUS: ["wildtype", "mutant"],
    RequirementKind.MGMT_STATUS: ["methylated", "unmethylated"],
    RequirementKind.MINIMUM_KPS: [str(score) for score in KPS_SCORES],
    RequirementKind.MAXIMUM_ECOG: [str(grade) for grade in ECOG_GRADES],
    RequirementKind.PRIOR_BEVACIZUMAB: ["excluded"],
}


def compare_requirement(
    kind: RequirementKind, value: str, details: TrialDetails | None
) -> ComparisonOutcome:
    return _summarise_checks(_check_requirement(kind, value, details) if details else [])


def list_values_with_outcome(
    kind: RequirementKind, outcome: ComparisonOutcome, details: TrialDetails | None
) -> list[str]:
    """Let SQL rank by the same comparison that labels each requirement."""
    values = _POSSIBLE_VALUES[kind]
    return [value for value in values if compare_requirement(kind, value, details) is outcome]


def list_possible_ages(participant: TrialParticipant) -> list[int]:
    if participant.age is not None:
        return [participant.age]
    if participant.birth_year is None:
        return []
    age_after_birthday = get_current_time().year - participant.birth_year
    return [max(age_after_birthday - 1, 0), max(age_after_birthday, 0)]


def compare_age(trial: Trial, participant: TrialParticipant) -> AgeRequirement | None:
    """Return None if the trial has no age limit."""
    minimum, maximum = trial.minimum_age_years or None, trial.maximum_age_years
    if minimum is None and maximum is None:
        return None
    checks = [
        (minimum is None or age >= minimum) and (maximum is None or age <= maximum)
        for age in list_possible_ages(participant)
    ]
    return AgeRequirement(
        minimum_years=minimum, maximum_years=maximum, outcome=_summarise_checks(checks)
    )


def _check_requirement(kind: RequirementKind, value: str, details: TrialDetails) -> list[bool]:
    """Return one result for each value that the participant could have."""
    match kind:
        case RequirementKind.DISEASE_SETTING if details.disease_setting:
            return [details.disease_setting == value]
        case RequirementKind.IDH_STATUS if details.idh_status:
            return [details.idh_status == value]
        case RequirementKind.MGMT_STATUS if details.mgmt_status:
            return [details.mgmt_status == value]
        case RequirementKind.MINIMUM_KPS if details.ecog is not None:
            return [score >= int(value) for score in _KPS_BY_ECOG[details.ecog]]
        case RequirementKind.MAXIMUM_ECOG if details.ecog is not None:
            return [details.ecog <= int(value)]
        case RequirementKind.PRIOR_BEVACIZUMAB if details.has_had_bevacizumab is not None:
            return [not details.has_had_bevacizumab]
    return []


def _summarise_checks(checks: list[bool]) -> ComparisonOutcome:
    if len(set(checks)) != 1:
        return ComparisonOutcome.UNKNOWN
    return ComparisonOutcome.MATCH if checks[0] else ComparisonOutcome.MISMATCH
