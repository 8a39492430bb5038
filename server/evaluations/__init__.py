"""Commands that score a guidance tool against a labelled file."""
