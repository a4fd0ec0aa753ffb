"""Training of the beat and harmony networks on simulated performances of symbolic music."""
