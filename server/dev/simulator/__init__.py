"""A simulated scanner: an ordinary client of the protocol in docs/scanner-protocol.md."""
