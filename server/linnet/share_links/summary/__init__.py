"""Reads what a share link exposes."""
