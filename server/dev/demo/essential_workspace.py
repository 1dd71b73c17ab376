from asfound.models.report_enums import Direction, ReportType
from asfound.schemas import Language
from dev.demo import zones
from dev.demo.definitions import DemoClient, DemoReport, DemoUser, DemoWorkspace, get_past_time

SOPHIE = DemoUser("Sophie Marchand", "sophie@example.com")

FRENCH_MOVE_IN_REPORT = DemoReport(
    type=ReportType.HOUSING,
    direction=Direction.MOVE_IN,
    language=Language.FR,
    subject="22 cours Mirabeau, 2e étage",
    author=SOPHIE,
    client=DemoClient("Antoine Lefèvre", "antoine@example.com", "06 39 98 20 73"),
    signed_at=get_past_time(days_ago=1, hour=15, minute=34),
    report_fields={
        "Compteur d’électricité": "8 214 kWh",
        "Compteur d’eau": "142 m³",
        "Clés": "2",
        "Nom du bailleur": "SCI Les Platanes",
        "Adresse du bailleur": "5 rue d’Italie, 13100 Aix-en-Provence",
    },
    zones=zones.FRENCH_FLAT_ZONES,
    general_comment="Logement remis propre. La cave n’était pas accessible.",
)

ESSENTIAL_WORKSPACE = DemoWorkspace(
    name="Conciergerie Mirabeau",
    address="9 rue Cardinale, 13100 Aix-en-Provence",
    product_id="essential",
    owner=SOPHIE,
    reports=(FRENCH_MOVE_IN_REPORT,),
)
