"""The decision whether a recording contains music."""
