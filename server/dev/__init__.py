"""The development entry of the server, with its fakes."""
