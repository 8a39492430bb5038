import pytest

from linnet.benefits.rule_files import RULES_DIRECTORY, load_country_rules


@pytest.mark.parametrize(
    ("original", "mistake", "expected_message"),
    [
        ("region: [scotland]", "region: [scotand]", "scotand is not one of england"),
        ("savings: [up_to_16000]", "saving: [up_to_16000]", "when: saving is not one of"),
        ("comesWith: [gb_universal_credit]", "comesWith: [gb_blue_badge]", "comesWith: gb_blue"),
        ("fastTrack: [sr1, basris]", "region: [wales]", "duplicate key region"),
        ("assumedAnswer: no", "assumedAnswer: never", "assumedAnswer: never is not one of"),
        ("howToClaim:", "howToclaim:", "gb_scottish_special_rules.howToClaim"),
        ("link: https://", "link: http://", "gb_scottish_special_rules.link"),
        ("validFrom: 2026-04-06", "validFrom: 2028-04-06", "validTo must not be before"),
        ("summary: Faster decisions", "summary: You are eligible", 'must not say "eligible"'),
        ("summary: Faster decisions", "summary: Worth £50", "belongs in amounts"),
    ],
)
def test_mistake_is_reported_with_its_location(tmp_path, original, mistake, expected_message):
    path = tmp_path / "gb.yaml"
    text = (RULES_DIRECTORY / path.name).read_text(encoding="utf-8")
    path.write_text(text.replace(original, mistake, 1), encoding="utf-8")

    with pytest.raises(ValueError, match=r"^gb\.yaml: ") as error:
        load_country_rules(path)

    assert expected_message in str(error.value)
