"""Reads a registry record's eligibility text: its lists, and the requirements that they state."""
