"""`python -m dev.openapi` writes openapi.json from the routes' schemas."""

import json
import tempfile
from pathlib import Path

import click

from dev.app import create_dev_app
from dev.processes import BACKEND_DIRECTORY, StackLayout
from dev.settings import build_dev_settings

OPENAPI_FILE = BACKEND_DIRECTORY / "openapi.json"


def render_openapi_document() -> str:
    with tempfile.TemporaryDirectory() as directory:
        app = create_dev_app(build_dev_settings(StackLayout(data_directory=Path(directory))))
        return json.dumps(app.spec, indent=2) + "\n"


@click.command()
@click.option("--check", is_flag=True, help="Fail if the file is out of date, instead of writing it.")
def main(check: bool) -> None:
    document = render_openapi_document()
    if not check:
        OPENAPI_FILE.write_text(document, encoding="utf-8")
    elif OPENAPI_FILE.read_text(encoding="utf-8") != document:
        raise click.ClickException("openapi.json is out of date; run `npm run generate:api`")


if __name__ == "__main__":
    main()
