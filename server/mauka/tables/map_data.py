"""Tables of map_data."""
