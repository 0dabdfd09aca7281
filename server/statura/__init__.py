"""API and scan processing for the Statura body scanner app."""
