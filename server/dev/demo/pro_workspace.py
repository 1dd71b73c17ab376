from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

from asfound.clock import get_current_time
from asfound.models.report_enums import Direction, ReportType
from dev.demo import zones
from dev.demo.definitions import DemoClient, DemoReport, DemoUser, DemoWorkspace, get_past_time

MARC = DemoUser("Marc Petit", "marc@example.com")

# The phone numbers are in the ranges that France reserves for fiction.
CAMILLE = DemoClient(
    "Camille Laurent", "camille@example.com", "06 39 98 41 27", "Prefers morning pick-ups."
)
HUGO = DemoClient("Hugo Bernard", "hugo@example.com", "06 39 98 12 85")
NADIA = DemoClient("Nadia Benali", "nadia@example.com", "06 39 98 73 06")
LEA = DemoClient("Léa Moreau", "lea@example.com", "06 39 98 55 19", "Moved to Annecy.")
THOMAS = DemoClient(
    "Thomas Girard", "thomas@example.com", "04 65 71 30 42", "Site manager at Girard Paysage."
)
INES = DemoClient("Inès Fontaine", "ines@example.com")
PIOTR = DemoClient("Piotr Wiśniewski", "piotr@example.com", "06 39 98 64 90")

MOVE_IN_REPORT = DemoReport(
    type=ReportType.HOUSING,
    direction=Direction.MOVE_IN,
    subject="3 quai Saint-Vincent",
    author=MARC,
    client=LEA,
    signed_at=get_past_time(days_ago=340, hour=10, minute=18),
    report_fields={"Electricity meter": "12,480 kWh", "Water meter": "318 m³", "Keys": "2"},
    zones=zones.MOVE_IN_ZONES,
)
MOVE_OUT_REPORT = replace(
    MOVE_IN_REPORT,
    id=uuid4(),
    direction=Direction.MOVE_OUT,
    linked_report=MOVE_IN_REPORT,
    signed_at=get_past_time(days_ago=1, hour=11, minute=2),
    report_fields={
        "Electricity meter": "14,395 kWh",
        "Water meter": "361 m³",
        "Keys": "2",
        "Tenant’s new address": "8 rue Royale, 74000 Annecy",
    },
    zones=zones.MOVE_OUT_ZONES,
    general_comment="Flat returned clean and empty. Both sets of keys handed back.",
)
HANDOVER_REPORT = DemoReport(
    type=ReportType.VEHICLE,
    subject="FT-209-ZA",
    author=MARC,
    client=NADIA,
    signed_at=get_past_time(days_ago=6, hour=9, minute=5),
    report_fields={"Mileage": "21,034 km", "Fuel or charge": "100%", "Keys": "1"},
    zones=zones.build_undamaged_car_zones("blue"),
)
RETURN_REPORT = replace(
    HANDOVER_REPORT,
    id=uuid4(),
    linked_report=HANDOVER_REPORT,
    signed_at=get_past_time(days_ago=1, hour=17, minute=48),
    report_fields={"Mileage": "21,652 km", "Fuel or charge": "100%", "Keys": "1"},
)
EXCAVATOR_REPORT = DemoReport(
    type=ReportType.FREE,
    subject="Mini excavator 2.5 t",
    author=MARC,
    client=THOMAS,
    signed_at=get_past_time(days_ago=2, hour=7, minute=52),
    report_fields={"Serial number": "MX25-08814", "Hour meter": "1,206 h", "Fuel": "Full"},
    zones=zones.EXCAVATOR_ZONES,
    general_comment="Delivered on site. Collection in one week.",
)
RED_CAR_REPORT = DemoReport(
    type=ReportType.VEHICLE,
    subject="HA-731-PC",
    author=MARC,
    client=PIOTR,
    signed_at=get_past_time(days_ago=3, hour=14, minute=26),
    report_fields={"Mileage": "8,764 km", "Fuel or charge": "80%", "Keys": "2"},
    zones=zones.build_undamaged_car_zones("red"),
)
GENERATOR_REPORT = DemoReport(
    type=ReportType.FREE,
    subject="Generator 6 kVA",
    author=MARC,
    client=INES,
    signed_at=get_past_time(days_ago=4, hour=16, minute=10),
    report_fields={"Serial number": "G6-20417", "Hour meter": "312 h"},
    zones=zones.GENERATOR_ZONES,
)
FURNISHED_FLAT_REPORT = DemoReport(
    type=ReportType.HOUSING,
    direction=Direction.MOVE_IN,
    subject="14 rue des Lilas",
    author=MARC,
    client=HUGO,
    signed_at=get_current_time() - timedelta(minutes=85),
    report_fields={"Electricity meter": "30,912 kWh", "Water meter": "574 m³", "Keys": "3"},
    zones=zones.FURNISHED_FLAT_ZONES,
    general_comment="Let furnished. Smoke alarm tested.",
)
SCRATCHED_CAR_REPORT = DemoReport(
    type=ReportType.VEHICLE,
    subject="GH-482-KL",
    author=MARC,
    client=CAMILLE,
    signed_at=get_current_time() - timedelta(minutes=8),
    report_fields={"Mileage": "48,210 km", "Fuel or charge": "75%", "Keys": "2"},
    zones=zones.SCRATCHED_CAR_ZONES,
    extra_addresses=["bounce@example.com"],
)

PRO_WORKSPACE = DemoWorkspace(
    name="Rhône Location",
    address="27 quai Perrache, 69002 Lyon",
    product_id="pro",
    owner=MARC,
    reports=(
        MOVE_IN_REPORT,
        replace(
            RED_CAR_REPORT,
            id=uuid4(),
            client=CAMILLE,
            signed_at=get_past_time(days_ago=9, hour=8, minute=37),
            report_fields={"Mileage": "8,120 km", "Fuel or charge": "100%", "Keys": "2"},
        ),
        HANDOVER_REPORT,
        GENERATOR_REPORT,
        RED_CAR_REPORT,
        EXCAVATOR_REPORT,
        MOVE_OUT_REPORT,
        RETURN_REPORT,
        FURNISHED_FLAT_REPORT,
        SCRATCHED_CAR_REPORT,
    ),
)
