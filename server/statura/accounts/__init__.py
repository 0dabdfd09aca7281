"""Users, sessions and passwords."""
