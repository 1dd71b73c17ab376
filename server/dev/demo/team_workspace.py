from asfound.models.report_enums import ReportType
from dev.demo import zones
from dev.demo.definitions import DemoClient, DemoReport, DemoUser, DemoWorkspace, get_past_time

CLAIRE = DemoUser("Claire Dubois", "claire@example.com")
KARIM = DemoUser("Karim Haddad", "karim@example.com")
JULIE = DemoUser("Julie Roux", "julie@example.com")

TEAM_EQUIPMENT_REPORT = DemoReport(
    type=ReportType.FREE,
    subject="Mini excavator no. 4",
    author=CLAIRE,
    client=DemoClient("Olivier Chapuis", "olivier@example.com", "04 65 71 88 14"),
    signed_at=get_past_time(days_ago=3, hour=8, minute=12),
    report_fields={"Serial number": "MX25-07702", "Hour meter": "864 h"},
    zones=zones.EXCAVATOR_ZONES,
)

TEAM_WORKSPACE = DemoWorkspace(
    name="Alpes Mobilité",
    address="112 cours Berriat, 38000 Grenoble",
    has_logo=True,
    product_id="team_5",
    owner=CLAIRE,
    members=(KARIM, JULIE),
    reports=(
        TEAM_EQUIPMENT_REPORT,
        DemoReport(
            type=ReportType.FREE,
            subject="Generator no. 2",
            author=KARIM,
            client=DemoClient("Emma Lambert", "emma@example.com"),
            signed_at=get_past_time(days_ago=2, hour=13, minute=40),
            report_fields={"Hour meter": "95 h"},
            zones=zones.GENERATOR_ZONES,
        ),
        DemoReport(
            type=ReportType.VEHICLE,
            subject="GK-118-TR",
            author=JULIE,
            client=DemoClient("Lucas Perrin", "lucas@example.com", "06 39 98 07 51"),
            signed_at=get_past_time(days_ago=1, hour=10, minute=21),
            report_fields={"Mileage": "33,902 km", "Fuel or charge": "50%", "Keys": "1"},
            zones=zones.build_undamaged_car_zones("red"),
        ),
        DemoReport(
            type=ReportType.VEHICLE,
            subject="FZ-640-BN",
            author=KARIM,
            client=DemoClient("Sarah Cohen", "sarah@example.com", "06 39 98 36 68"),
            signed_at=get_past_time(days_ago=1, hour=16, minute=55),
            report_fields={"Mileage": "61,447 km", "Fuel or charge": "100%", "Keys": "2"},
            zones=zones.build_undamaged_car_zones("blue"),
        ),
    ),
)
