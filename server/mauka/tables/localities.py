"""Tables of localities."""
