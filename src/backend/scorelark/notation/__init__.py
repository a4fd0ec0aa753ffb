"""`Performance` to `Revision`, and edits of a `Revision`."""
