"""Operator commands: `linnet --help`."""

import json

import typer

from linnet.main import create_app
from linnet.preparation import prepare_database
from linnet.sync.restore import finish_restore
from linnet.trials.commands import import_trials

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.command()(prepare_database)
app.command()(finish_restore)
app.command()(import_trials)


@app.command()
def print_openapi() -> None:
    """Print the API's OpenAPI document."""
    print(json.dumps(create_app().openapi(), indent=2))
