"""The synced tables. Each module holds a table's model and the schema of its content."""
