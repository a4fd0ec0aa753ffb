"""The catalogue route, which is public because a view link's player needs it."""

from apiflask import APIBlueprint

from scorelark.domain.instruments import INSTRUMENTS
from scorelark.server.instruments.schemas import InstrumentResponse, describe_instrument

blueprint = APIBlueprint("instruments", __name__)


@blueprint.get("/instruments")
@blueprint.output(list[InstrumentResponse])  # type: ignore[arg-type]
def list_instruments() -> list[InstrumentResponse]:
    """List the instruments in score order."""
    return [describe_instrument(instrument) for instrument in INSTRUMENTS.values()]
