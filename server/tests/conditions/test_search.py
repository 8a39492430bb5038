import pytest

from linnet.tumours import list_tumour_types


def test_result_has_an_everyday_label_and_the_official_title(search_conditions):
    items = search_conditions("hypertension")

    assert items[0] == {
        "code": "I10",
        "label": "High blood pressure",
        "title": "Essential (primary) hypertension",
        "tumourType": None,
    }


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        pytest.param("meniere", "Ménière’s disease", id="missing accents"),
        pytest.param("Crohn’s", "Crohn’s disease", id="curly apostrophe"),
        pytest.param("  EPILEPSY ", "Epilepsy", id="case and spaces"),
        pytest.param("fits", "Seizures", id="lay term"),
        pytest.param("broken collarbone", "Fracture of clavicle", id="equivalent words"),
        pytest.param("oesophageal varices", "Esophageal varices", id="UK spelling"),
        pytest.param("ME", "ME/chronic fatigue syndrome", id="abbreviation that is a word"),
        pytest.param("c.o.p.d.", "COPD", id="abbreviation with dots"),
        pytest.param("CKD 5", "Chronic kidney disease, stage 5", id="abbreviated part"),
        pytest.param("broken shoulder blade", "Fracture of scapula", id="lay phrase"),
        pytest.param("leuka", "Leukaemia", id="partial UK spelling"),
        pytest.param("multiple sclerosus", "Multiple sclerosis", id="typo that is another word"),
        pytest.param("mild gout since last year", "Gout", id="minor words"),
        pytest.param("hayfever", "Hay fever", id="missing space"),
        pytest.param("heart burn", "Heartburn", id="extra space"),
        pytest.param("diabetes type I", "Type 1 diabetes", id="Roman numeral and word order"),
        pytest.param("constipated", "Constipation", id="inflection"),
        pytest.param("ashtma", "Asthma", id="transposed letters"),
        pytest.param("newmonia", "Pneumonia", id="phonetic spelling"),
        pytest.param("epil", "Epilepsy", id="partial word"),
        pytest.param("carpal t", "Carpal tunnel syndrome", id="first letter of the last word"),
        pytest.param("I get terrible migraines", "Migraine", id="sentence"),
        pytest.param("seizures from a brain tumour", "Seizures", id="effect and its cause"),
        pytest.param("feeling low", "Low mood", id="symptom before diagnosis"),
    ],
)
def test_first_result(search_conditions, query, expected_label):
    assert search_conditions(query)[0]["label"] == expected_label


def test_valid_word_is_not_corrected_to_its_more_common_opposite(search_conditions):
    items = search_conditions("hypermagnesaemia")

    assert "Low magnesium" not in [item["label"] for item in items]


@pytest.mark.parametrize(
    ("query", "opposite_label"),
    [
        ("hypermagnesemai", "Low magnesium"),
        ("hypoprolactinaemia", "High prolactin"),
        ("high testosterone", "Low testosterone"),
        ("low cholesterol", "High cholesterol"),
    ],
)
def test_opposite_condition_is_not_listed(search_conditions, query, opposite_label):
    assert opposite_label not in [item["label"] for item in search_conditions(query)]


@pytest.mark.parametrize("query", ["throat", "stomach", "thyroid", "blood", "lump on my head"])
def test_neoplasm_is_not_first_unless_requested(search_conditions, query):
    code = search_conditions(query)[0]["code"]

    assert not "C00" <= code < "D50"


def test_first_letters_of_cancer_request_it(search_conditions):
    assert search_conditions("throat can")[0]["label"] == "Throat cancer"


def test_tumour_site_does_not_imply_malignancy(search_conditions):
    items = search_conditions("frontal lobe tumour", prefersTumourTypes=True)

    assert items[0]["code"] == "D49.6"


def test_shared_qualifier_is_not_a_match(search_conditions):
    assert "Low mood" not in [item["label"] for item in search_conditions("low selenium")]


def test_unknown_word_is_not_corrected_to_a_distant_one(search_conditions):
    assert search_conditions("encephalography") == []


def test_inclusion_term_is_the_label_above_its_official_title(search_conditions):
    item = search_conditions("cardiospasm")[0]

    assert (item["label"], item["title"]) == ("Cardiospasm", "Achalasia of cardia")


@pytest.mark.parametrize("query", ["G40.909", "g40909", "G40 909", "g40,909", "(G40.909)."])
def test_code_is_found_however_it_is_punctuated(search_conditions, query):
    assert search_conditions(query)[0]["code"] == "G40.909"


@pytest.mark.parametrize("query", ["ICD-10 D320", "Diagnosis: D32.0, meninges"])
def test_code_is_found_beside_other_text(search_conditions, query):
    assert search_conditions(query)[0]["code"] == "D32.0"


@pytest.mark.parametrize("query", ["I10X", "I10.X"])
def test_category_padded_with_x_is_found(search_conditions, query):
    assert search_conditions(query)[0]["code"] == "I10"


def test_category_is_followed_by_its_subcategories(search_conditions):
    items = search_conditions("D32")

    assert [item["code"] for item in items] == ["D32", "D32.0", "D32.1", "D32.9"]


def test_seven_character_code_is_found(search_conditions):
    assert search_conditions("S72001A")[0]["code"] == "S72.001A"


def test_text_shaped_like_a_code_is_searched_by_name(search_conditions):
    assert search_conditions("B12")[0]["code"] == "E53.8"


def test_external_causes_rank_after_diseases(search_conditions):
    chapters = [item["code"][0] for item in search_conditions("rat")]

    assert chapters.index("A") < chapters.index("W")


def test_listed_code_hides_its_official_title_and_parents(search_conditions):
    codes = [item["code"] for item in search_conditions("asthma")]

    assert [code for code in codes if "J45.909".startswith(code)] == ["J45.909"]


def test_tumour_type_is_returned_with_its_site_code(search_conditions):
    item = search_conditions("GBM")[0]

    assert (item["tumourType"], item["code"]) == ("Glioblastoma", "C71.9")


def test_site_code_implies_no_tumour_type(search_conditions):
    items = search_conditions("C71.9", prefersTumourTypes=True)

    assert [item["tumourType"] for item in items] == [None]


@pytest.mark.parametrize(
    ("prefers_tumour_types", "expected_label"),
    [(False, "Epilepsy"), (True, "Ependymoma")],
)
def test_tumour_types_rank_first_on_request(
    search_conditions, prefers_tumour_types, expected_label
):
    items = search_conditions("ep", prefersTumourTypes=prefers_tumour_types)

    assert items[0]["label"] == expected_label


@pytest.mark.parametrize("label", ["Brain cancer", "Benign brain tumour", "Meningitis"])
def test_tumour_type_does_not_outrank_an_exact_name(search_conditions, label):
    assert search_conditions(label, prefersTumourTypes=True)[0]["label"] == label


def test_every_tumour_type_is_first_for_its_own_name(search_conditions):
    names = [tumour.name for tumour in list_tumour_types()]

    results = [search_conditions(name, prefersTumourTypes=True) for name in names]

    assert [items[0]["tumourType"] for items in results] == names


def test_results_are_limited_to_12(search_conditions):
    assert len(search_conditions("cancer")) == 12


@pytest.mark.parametrize("query", ["qwerty", "the", "%", "' & | !(:*", "脳腫瘍", "🙂", "x" * 200])
def test_query_without_a_match_returns_no_items(search_conditions, query):
    assert search_conditions(query) == []


def test_query_that_grows_when_normalised_is_accepted(search_conditions):
    assert search_conditions("ﬃ" * 200) == []


@pytest.mark.parametrize("query", ["", "  ", "\x00", "x" * 201, None])
def test_blank_or_overlong_query_returns_422(patient, query):
    assert patient.post("/conditions/search", json={"query": query}).status_code == 422


def test_search_requires_authentication(client):
    assert client.post("/conditions/search", json={"query": "asthma"}).status_code == 401
