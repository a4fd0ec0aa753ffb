"""The engraving decisions that every notation format shares, in two steps.

`score.lay_out_score` distributes a revision over measures and settles what depends on the neighbouring
measures, such as clefs. It is cheap. `voices.lay_out_voices` turns one measure of one staff into note
values, ties, rests, beams and accidentals, and writers call it only for the measures that they write.
"""
