"""`Revision` to PDF: MEI, engraved by Verovio as one SVG per system, and paginated by typst.

Verovio gets MEI, its own format, because its MusicXML import applies the first part's key changes to every
staff, which is wrong for transposing instruments, and takes a ukulele's tuning for Italian lute tablature.
"""
