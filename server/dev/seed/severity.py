"""How hard each of the seeded patient's days was, so that all seeded series agree."""

from itertools import pairwise

# day offset, severity. The peaks are the end of radiotherapy and two chemotherapy cycles.
_SEVERITY_POINTS = [
    (-130, 0.40),
    (-112, 0.30),
    (-96, 0.45),
    (-84, 0.50),
    (-78, 0.80),
    (-72, 0.45),
    (-63, 0.15),
    (-55, 0.30),
    (-50, 0.70),
    (-45, 0.40),
    (-27, 0.33),
    (-22, 0.85),
    (-18, 0.42),
    (-15, 0.33),
    (-13, 0.12),
    (-9, 0.10),
    (-7, 0.36),
    (0, 0.32),
]

# Maps each past day's offset to a severity from 0 to 1, by linear interpolation.
SEVERITY_BY_DAY_OFFSET = {
    offset: start_value + (end_value - start_value) * (offset - start) / (end - start)
    for (start, start_value), (end, end_value) in pairwise(_SEVERITY_POINTS)
    for offset in range(start, end)
}
