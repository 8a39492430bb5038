"""Combines the rules' evidence into what a trial requires of every participant."""

from collections.abc import Callable
from enum import StrEnum

from linnet.schemas import ApiModel
from linnet.trials.eligibility.bevacizumab import read_prior_bevacizumab
from linnet.trials.eligibility.criteria import CriteriaSection
from linnet.trials.eligibility.disease_setting import read_disease_setting
from linnet.trials.eligibility.evidence import Evidence
from linnet.trials.eligibility.markers import read_idh_status, read_mgmt_status
from linnet.trials.eligibility.performance import read_maximum_ecog, read_minimum_kps
from linnet.trials.eligibility.statements import Statement, list_statements, list_title_statements
from linnet.trials.eligibility.untreated_tumour import (
    is_treated_at_diagnosis,
    read_untreated_tumour,
)

Rule = Callable[[Statement], list[Evidence]]
Finding = tuple[Statement, Evidence]


class RequirementKind(StrEnum):
    DISEASE_SETTING = "disease_setting"
    IDH_STATUS = "idh_status"
    MGMT_STATUS = "mgmt_status"
    MINIMUM_KPS = "minimum_kps"
    MAXIMUM_ECOG = "maximum_ecog"
    PRIOR_BEVACIZUMAB = "prior_bevacizumab"


class TrialRequirement(ApiModel):
    kind: RequirementKind
    value: str
    source_text: str


_RULES: dict[RequirementKind, Rule] = {
    RequirementKind.IDH_STATUS: read_idh_status,
    RequirementKind.MGMT_STATUS: read_mgmt_status,
    RequirementKind.MINIMUM_KPS: read_minimum_kps,
    RequirementKind.MAXIMUM_ECOG: read_maximum_ecog,
    RequirementKind.PRIOR_BEVACIZUMAB: read_prior_bevacizumab,
}


def extract_requirements(
    sections: list[CriteriaSection], titles: list[str]
) -> list[TrialRequirement]:
    statements = list_statements(sections)
    cohorts = {statement.cohort for statement in statements if not statement.is_exclusion}
    # Many trials say "recurrent" or "IDH-mutant" only in their title.
    statements += list_title_statements(titles)
    findings_by_kind = {
        RequirementKind.DISEASE_SETTING: _find_disease_setting(statements, titles),
        **{kind: _apply_rule(rule, statements) for kind, rule in _RULES.items()},
    }
    requirements = (
        _resolve_requirement(kind, findings, cohorts) for kind, findings in findings_by_kind.items()
    )
    return [requirement for requirement in requirements if requirement]


def _apply_rule(rule: Rule, statements: list[Statement]) -> list[Finding]:
    findings = [(statement, evidence) for statement in statements for evidence in rule(statement)]
    has_inclusion_demand = any(
        evidence.is_required and statement.is_universal and not statement.is_exclusion
        for statement, evidence in findings
    )
    # Beside such a demand, an exclusion can only repeat it or remove a subgroup.
    return [
        (statement, evidence)
        for statement, evidence in findings
        if not (has_inclusion_demand and statement.is_exclusion and evidence.is_required)
    ]


def _find_disease_setting(statements: list[Statement], titles: list[str]) -> list[Finding]:
    findings = _apply_rule(read_disease_setting, statements)
    if not findings and any(map(is_treated_at_diagnosis, titles)):
        return _apply_rule(read_untreated_tumour, statements)
    return findings


def _resolve_requirement(
    kind: RequirementKind, findings: list[Finding], cohorts: set[str | None]
) -> TrialRequirement | None:
    """Return None unless all evidence agrees on one value, and it is required of everyone."""
    values = {evidence.value for _, evidence in findings}
    if len(values) != 1:
        return None

    demands = [statement for statement, evidence in findings if evidence.is_required]
    sources = [statement for statement in demands if statement.is_universal]
    if not sources and _covers_every_cohort(demands, cohorts):
        sources = demands
    if not sources:
        return None
    return TrialRequirement(kind=kind, value=values.pop(), source_text=sources[0].text)


def _covers_every_cohort(demands: list[Statement], cohorts: set[str | None]) -> bool:
    """cohorts holds None if some criteria name no cohort."""
    named_cohorts = cohorts - {None}
    # One named cohort beside general criteria implies another cohort that is not named.
    required_cohorts = named_cohorts if len(named_cohorts) > 1 else cohorts
    return required_cohorts <= {demand.cohort for demand in demands if not demand.is_alternative}
