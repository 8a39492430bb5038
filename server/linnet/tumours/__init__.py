"""Brain tumour types, for choosing a diagnosis and for finding trials."""

from linnet.tumours.catalogue import TumourType, list_tumour_types

__all__ = ["TumourType", "list_tumour_types"]
