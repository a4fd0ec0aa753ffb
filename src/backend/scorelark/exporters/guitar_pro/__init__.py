"""`Revision` to Guitar Pro 5, the newest version that has a maintained writer."""
