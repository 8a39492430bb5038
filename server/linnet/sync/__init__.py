"""The sync engine. docs/sync.md describes the protocol."""
