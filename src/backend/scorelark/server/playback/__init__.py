"""The audio that a user practises with: the original, stems and backing tracks."""
