"""Key and chord symbols, estimated from transcribed notes on a beat grid."""
