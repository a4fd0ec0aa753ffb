"""Training of the part network, and calibration of the confidence of parts and singers."""
