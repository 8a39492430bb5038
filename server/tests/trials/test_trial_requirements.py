import pytest

from dev.studies import build_eligibility_text
from linnet.trials.eligibility.criteria import parse_criteria
from linnet.trials.eligibility.requirements import extract_requirements


def extract_values(text, title="A study"):
    return {item.kind: item.value for item in extract_requirements(parse_criteria(text), [title])}


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("Newly-diagnosed supratentorial glioblastoma", {"disease_setting": "newly_diagnosed"}),
        ("Glioma at first or second relapse", {"disease_setting": "recurrent"}),
        ("Refractory or recurrent medulloblastoma", {"disease_setting": "recurrent"}),
        ("Glioblastoma, IDH wild type, whatever its size", {"idh_status": "wildtype"}),
        ("Tumour negative for IDH1 R132H mutation", {"idh_status": "wildtype"}),
        ("Documented IDH1 or IDH2 mutation", {"idh_status": "mutant"}),
        ("IDH-wildtype tumour, irrespective of MGMT methylation", {"idh_status": "wildtype"}),
        ("MGMT promoter without methylation", {"mgmt_status": "unmethylated"}),
        ("Hypermethylated MGMT promoter", {"mgmt_status": "methylated"}),
        ("Karnofsky 60-100%", {"minimum_kps": "60"}),
        (r"KPS \> 60", {"minimum_kps": "70"}),
        ("KPS of 70 or better within 14 days", {"minimum_kps": "70"}),
        ("At least 70 on the Karnofsky scale", {"minimum_kps": "70"}),
        ("Karnofsky >/= 50 if over 16 years of age, Lansky >/= 60 if not", {"minimum_kps": "50"}),
        ("Performance score ≥ 60 (Karnofsky or Lansky, by age)", {"minimum_kps": "60"}),
        ("Minimum Karnofsky score of 60", {"minimum_kps": "60"}),
        ("Performance status 0-2 (ECOG)", {"maximum_ecog": "2"}),
        ("ECOG performance status 0-1 (KPS ≥ 80)", {"maximum_ecog": "1", "minimum_kps": "80"}),
        ("WHO performance status 0, 1 or 2", {"maximum_ecog": "2"}),
        ("ECOG < 2", {"maximum_ecog": "1"}),
        ("ECOG =< 2 (Karnofsky >= 60%)", {"maximum_ecog": "2", "minimum_kps": "60"}),
        ("Must not have received bevacizumab", {"prior_bevacizumab": "excluded"}),
    ],
)
def test_reads_an_inclusion_criterion(line, expected):
    assert extract_values(build_eligibility_text([line], [])) == expected


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("Recurrent glioblastoma", {"disease_setting": "newly_diagnosed"}),
        ("Known IDH mutation", {"idh_status": "wildtype"}),
        ("KPS < 60", {"minimum_kps": "60"}),
        ("Karnovsky score below 70", {"minimum_kps": "70"}),
        ("ECOG of 3 or more", {"maximum_ecog": "2"}),
        ("Previous treatment with Avastin", {"prior_bevacizumab": "excluded"}),
    ],
)
def test_inverts_an_exclusion_criterion(line, expected):
    assert extract_values(build_eligibility_text([], [line])) == expected


@pytest.mark.parametrize(
    "line",
    [
        "Newly diagnosed or recurrent glioma",
        "Residual or recurrent meningioma",
        "Surgery planned for a suspected or recurrent tumour",
        "No evidence of progression after radiotherapy",
        "Participants can be newly diagnosed, in treatment, or in follow-up",
        "Cohort B: recurrent ependymoma",
        "Newly diagnosed patients: a single lesion on MRI",
        "Primary and recurrent meningioma",
        "A lesion that is untreated (no surgery) or progressive after surgery",
        "Childhood tumour, or surgery, radiation or tablets for an IDH-mutant glioma",
        "IDH-mutant glioma patients can participate during maintenance",
        "Recurrent ependymoma or lung cancer metastases",
        "Adults with a newly diagnosed tumour, and those who are in follow-up",
        "Any recurrent tumour above 3 cm must be removed first",
        "Those with recurrent glioma (of any grade) will not need a biopsy",
        "Glioblastoma or grade 2 glioma that is IDH-wildtype",
        "ECOG 0-1 for subjects with sarcoma",
        "For other solid tumours: ECOG 0-1",
        "Participants with sarcoma must have an ECOG score of 0-2",
        "Stratified by KPS 90-100 vs 60-80",
        "IDH-mutant or wildtype glioma",
        "The result of an MGMT methylation study is available",
        "Tissue for the determination of MGMT promoter methylation",
        "Those with an unmethylated MGMT promoter need not have had temozolomide",
        "ECOG 0-1 or Karnofsky ≥ 70",
        "KPS ≥ 70 before surgery and ≥ 60 after it",
        "KPS ≥ 70, or KPS ≥ 50 where weakness is the cause",
        "Has received chemotherapy with or without bevacizumab",
    ],
)
def test_ambiguous_inclusion_criterion_gives_nothing(line):
    assert extract_values(build_eligibility_text(["Informed consent", line], [])) == {}


@pytest.mark.parametrize(
    "line",
    [
        "Note: prior bevacizumab is allowed for oedema",
        "Received bevacizumab within 4 weeks",
        "Previous allergic reaction to bevacizumab",
        "Another cancer, unless there has been no evidence of recurrence for 2 years",
    ],
)
def test_limited_exclusion_criterion_gives_nothing(line):
    assert extract_values(build_eligibility_text([], [line])) == {}


def test_cohorts_that_disagree_give_nothing():
    text = "Arm A\n* Newly diagnosed glioblastoma\n\nArm B\n* Recurrent glioblastoma"

    assert extract_values(text) == {}


def test_limit_that_every_cohort_shares_is_required():
    text = "Arm A\n* KPS ≥ 70\n\nArm B\n* KPS ≥ 70"

    assert extract_values(text) == {"minimum_kps": "70"}


def test_one_of_several_diagnoses_gives_nothing():
    text = "* One of the following:\n  * IDH-mutant astrocytoma\n  * Recurrent ependymoma"

    assert extract_values(text) == {}


def test_trial_that_accepts_glioblastoma_does_not_require_an_idh_mutation():
    assert extract_values("* Glioblastoma\n* Astrocytoma, IDH-mutant, grade 4") == {}


def test_scale_for_children_is_not_an_alternative():
    assert extract_values("* Karnofsky 50-100% OR\n* Lansky 50-100%") == {"minimum_kps": "50"}


def test_reads_a_field_of_an_unpunctuated_record():
    text = "Age: Any Performance status: ECOG 0-2 Life expectancy: Any " + "Other: None " * 80

    assert extract_values(text) == {"maximum_ecog": "2"}


def test_reads_the_disease_setting_from_the_title():
    values = extract_values("* Informed consent", title="A vaccine for recurrent glioma")

    assert values == {"disease_setting": "recurrent"}


def test_reads_a_marker_from_the_title():
    values = extract_values("* Informed consent", title="A tablet for IDH-mutant glioma")

    assert values == {"idh_status": "mutant"}


@pytest.mark.parametrize(
    "title",
    [
        "A vaccine to prevent recurrence of glioma",
        "A scan for detecting recurrent glioma",
        "A tablet for patients with sarcoma and patients with relapsed glioma",
    ],
)
def test_ambiguous_title_gives_nothing(title):
    assert extract_values("* Informed consent", title=title) == {}


def test_note_about_an_exclusion_does_not_invert_the_next_criterion():
    text = "* Adult\n\nNote: spinal tumours are excluded.\n\n* Methylated MGMT promoter"

    assert extract_values(text) == {"mgmt_status": "methylated"}


def test_list_that_a_refusal_introduces_is_inverted():
    text = "* These tumours are not eligible:\n  * Known IDH mutation"

    assert extract_values(text) == {"idh_status": "wildtype"}


@pytest.mark.parametrize(
    "parent", ["Recurrent glioma only", "Participants may also have the following:"]
)
def test_criterion_under_a_limiting_parent_is_not_required(parent):
    assert extract_values(f"* Adult\n* {parent}\n  * Unmethylated MGMT promoter") == {}


def test_permitted_use_of_bevacizumab_cancels_its_exclusion():
    lines = ["Prior bevacizumab", "Bevacizumab for steroid-resistant oedema is allowed"]

    assert extract_values(build_eligibility_text([], lines)) == {}


def test_criteria_are_split_at_their_headings():
    sections = parse_criteria("Key inclusion criteria\n1. Adult\n\nEXCLUSION CRITERIA: Pregnant")

    texts = [(section.kind, [item.text for item in section.criteria]) for section in sections]
    assert texts == [("inclusion", ["Adult"]), ("exclusion", ["Pregnant"])]


def test_nested_criteria_keep_their_depth():
    (section,) = parse_criteria("Everyone:\n* Blood counts:\n  * Platelets\n* Consent")

    assert [item.depth for item in section.criteria] == [0, 1, 2, 1]


def test_markdown_escapes_are_removed():
    (section,) = parse_criteria(r"* Platelets \>= 100 x 10\^9/L")

    assert section.criteria[0].text == "Platelets >= 100 x 10^9/L"
