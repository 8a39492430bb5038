"""Development entry point: local defaults, test logins, seed data and stand-ins."""
