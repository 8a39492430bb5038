"""Towns to measure distances from, with data from GeoNames (CC BY 4.0)."""
