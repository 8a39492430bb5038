"""Each rule's limits, from both sides."""

import pytest

from tests.benefits.households import CARER, CHILD, list_benefits


def is_listed(benefit_id, **answers):
    return benefit_id in list_benefits(country=benefit_id[:2].upper(), **answers)


@pytest.mark.parametrize(
    ("benefit_id", "listed_age", "unlisted_age", "answers"),
    [
        ("gb_disability_living_allowance", 15, 16, CHILD),
        ("gb_personal_independence_payment", 16, 15, CHILD),
        ("gb_blue_badge", 3, 2, CHILD),
        ("gb_medical_exemption_certificate", 59, 60, {}),
        ("gb_universal_credit", 65, 67, {}),
        ("gb_young_carer_grant", 19, 20, CARER | {"region": "scotland"}),
        ("ie_domiciliary_care_allowance", 15, 16, CHILD),
        ("ie_child_cancer_medical_card", 17, 18, CHILD),
        ("ie_disability_allowance", 65, 66, {}),
        ("ie_carers_allowance", 18, 17, CARER),
        ("ie_gp_visit_card", 70, 69, {"income_band": "high"}),
        ("us_ssdi", 66, 67, {}),
        ("us_medicare", 65, 64, CARER),
        ("ca_cpp_disability", 64, 65, {}),
        ("ca_canada_disability_benefit", 18, 17, {}),
        ("ca_child_disability_benefit", 17, 18, {}),
        ("ca_rdsp", 59, 60, {}),
        ("au_jobseeker_payment", 22, 21, {}),
        ("au_disability_support_pension", 66, 67, {}),
        ("au_age_pension", 67, 66, {}),
        ("au_ndis", 64, 65, {}),
    ],
)
def test_age_limit(benefit_id, listed_age, unlisted_age, answers):
    assert is_listed(benefit_id, **answers | {"age": listed_age})
    assert not is_listed(benefit_id, **answers | {"age": unlisted_age})


@pytest.mark.parametrize(
    ("benefit_id", "question_id", "listed_value", "unlisted_value", "answers"),
    [
        ("gb_statutory_sick_pay", "weeksOffSick", "up_to_28", "over_28", {}),
        ("gb_new_style_esa", "contributions", "yes", "no", {}),
        ("gb_pension_credit", "youngerPartner", "no", "yes", {"age": 70}),
        ("gb_universal_credit", "youngerPartner", "yes", "no", {"age": 70}),
        ("gb_carers_allowance", "weeklyCareHours", "35_or_more", "20_to_34", CARER),
        ("gb_carers_allowance", "caredForBenefit", "applying", "no", CARER),
        ("gb_carers_credit", "weeklyCareHours", "20_to_34", "16_to_19", CARER),
        ("gb_half_fare_smartpass", "licenceRevoked", "yes", "no", {"region": "northern_ireland"}),
        ("ie_invalidity_pension", "prsi", "self_employed", "no", {}),
        ("ie_long_term_illness_scheme", "listedCondition", "hydrocephalus", "none", {}),
        ("ie_carers_allowance", "caringMonths", "12_or_more", "6_to_11", CARER),
        ("ie_carers_support_grant", "caringMonths", "6_to_11", "under_6", CARER),
        ("ie_carers_benefit", "weeklyWorkHours", "up_to_18.5", "over_18.5", CARER),
        ("us_ssdi", "monthlyEarnings", "up_to_1770", "over_1770", {"work_status": "employed"}),
        ("us_medicare", "ssdiMonths", "24_or_more", "under_24", {}),
        ("us_compassionate_allowances", "listedTumour", "listed", "none", CHILD),
        ("us_premium_tax_credit", "povertyLinePercent", "139_to_400", "over_400", {}),
        ("ca_ei_sickness", "insuredHours", "600_or_more", "under_600", {}),
        ("ca_ei_family_caregiver_children", "caredForAge", "16_to_17", "18_or_more", CARER),
        ("ca_ei_compassionate_care", "fastTrack", "yes", "no", CARER),
        ("au_disability_support_pension", "workLimitMonths", "24_or_more", "12_to_23", {}),
        ("au_carer_payment", "weeklyWorkHours", "up_to_25", "over_25", CARER),
        ("au_carer_adjustment_payment", "caredForAge", "under_7", "7_to_15", CARER),
    ],
)
def test_follow_up_decides_benefit(benefit_id, question_id, listed_value, unlisted_value, answers):
    assert is_listed(benefit_id, follow_ups={question_id: listed_value}, **answers)
    assert not is_listed(benefit_id, follow_ups={question_id: unlisted_value}, **answers)


@pytest.mark.parametrize(("household_size", "expected"), [("up_to_1", False), ("2_or_more", True)])
@pytest.mark.parametrize(
    ("benefit_id", "income_band", "means"),
    [
        ("us_ssi", "low", {"savings": "2001_to_3000"}),
        ("ca_canada_disability_benefit", "middle", {"annualIncome": "over_50000"}),
    ],
)
def test_couple_has_a_higher_limit(benefit_id, income_band, means, household_size, expected):
    follow_ups = means | {"householdSize": household_size}

    assert is_listed(benefit_id, income_band=income_band, follow_ups=follow_ups) == expected


def test_hawaii_paid_leave_excludes_carers():
    assert is_listed("us_state_paid_leave", region="HI")
    assert not is_listed("us_state_paid_leave", region="HI", **CARER)
