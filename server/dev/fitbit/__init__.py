"""A stand-in for Google's OAuth endpoints and the Google Health API v4."""
