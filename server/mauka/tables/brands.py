"""Tables of brands."""
