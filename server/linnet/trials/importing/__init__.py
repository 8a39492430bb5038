"""Loads ClinicalTrials.gov API v2 records from a file or a feed."""
