"""Scanner registration, pairing and the device protocol."""
