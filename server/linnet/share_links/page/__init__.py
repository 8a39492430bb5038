"""Renders a summary as a self-contained HTML page."""
