from asfound.models.report_enums import Condition
from asfound.pdf.document import Point
from dev.demo.definitions import DemoZone

MARKERS_BY_PHOTO_NAME = {
    "vehicle-side": (Point(0.46, 0.64),),
    "vehicle-side-close": (Point(0.52, 0.6),),
    "vehicle-rim": (Point(0.7, 0.43),),
    "housing-kitchen-damaged": (Point(0.49, 0.73),),
    "housing-kitchen-close": (Point(0.35, 0.71),),
    "equipment-excavator-close": (Point(0.37, 0.69),),
}

SCRATCHED_CAR_ZONES = (
    DemoZone("Front", ["vehicle-front", "vehicle-front-close"]),
    DemoZone("Rear", ["vehicle-rear", "vehicle-rear-close"]),
    DemoZone(
        "Left side",
        ["vehicle-side", "vehicle-side-close"],
        Condition.DAMAGED,
        "Two scratches on the driver’s door, about 12 cm, down to the primer.",
    ),
    DemoZone("Right side", ["vehicle-right-side", "vehicle-right-side-close"]),
    DemoZone(
        "Rims",
        ["vehicle-rim", "vehicle-rim-close"],
        Condition.WORN,
        "Kerb marks on the front right rim.",
    ),
    DemoZone("Interior", ["vehicle-interior", "vehicle-interior-close"]),
    DemoZone(
        "Documents",
        ["vehicle-documents", "vehicle-documents-close"],
        None,
        "Registration and insurance in the glovebox.",
    ),
)

MOVE_IN_ZONES = (
    DemoZone("Entrance", ["housing-entrance"]),
    DemoZone("Living room", ["housing-living-room"], note="Walls freshly painted."),
    DemoZone("Kitchen", ["housing-kitchen"]),
    DemoZone("Bedroom", ["housing-bedroom"]),
    DemoZone("Bathroom", ["housing-bathroom"], Condition.WORN, "Bath sealant has yellowed."),
)

MOVE_OUT_ZONES = (
    DemoZone("Entrance", ["housing-entrance"]),
    DemoZone("Living room", ["housing-living-room"]),
    DemoZone(
        "Kitchen",
        ["housing-kitchen-damaged", "housing-kitchen-close"],
        Condition.DAMAGED,
        "Oven door glass cracked, lower left corner.",
    ),
    DemoZone("Bedroom", ["housing-bedroom"]),
    DemoZone("Bathroom", ["housing-bathroom"], Condition.WORN, "Sealant as at move-in."),
)

FURNISHED_FLAT_ZONES = (
    DemoZone("Living room", ["housing-living-room", "housing-living-room-close"]),
    DemoZone("Kitchen", ["housing-kitchen"], note="Oven, hob and fridge tested."),
    DemoZone("Bedroom", ["housing-bedroom", "housing-bedroom-close"]),
    DemoZone(
        "Bathroom",
        ["housing-bathroom", "housing-bathroom-close"],
        Condition.WORN,
        "Limescale on the shower head.",
    ),
    DemoZone("Entrance", ["housing-entrance", "housing-entrance-close"]),
)

FRENCH_FLAT_ZONES = (
    DemoZone("Chambre", ["housing-bedroom", "housing-bedroom-close"]),
    DemoZone("Entrée", ["housing-entrance", "housing-entrance-close"], note="Serrure 3 points."),
    DemoZone(
        "Cuisine",
        ["housing-kitchen-damaged", "housing-kitchen-close"],
        Condition.DAMAGED,
        "Vitre du four fêlée. Remplacement prévu, à la charge du bailleur.",
    ),
    DemoZone("Salle de bains", ["housing-bathroom"], Condition.WORN, "Joints jaunis."),
    DemoZone("Cave", condition=None),
)

EXCAVATOR_ZONES = (
    DemoZone("Cab and tracks", ["equipment-excavator"]),
    DemoZone(
        "Arm and bucket",
        ["equipment-excavator-close"],
        Condition.WORN,
        "Scrapes on the bucket. No play in the pins.",
    ),
    DemoZone("Engine", note="Oil and coolant levels checked."),
)

GENERATOR_ZONES = (
    DemoZone("Frame and tank", ["equipment-generator"]),
    DemoZone("Control panel", ["equipment-generator-close"], note="Both sockets tested."),
    DemoZone("Accessories", condition=None, note="One 25 m cable reel and one 10 l fuel can."),
)


def build_undamaged_car_zones(color: str) -> tuple[DemoZone, ...]:
    return (
        DemoZone("Front", [f"vehicle-front-{color}"]),
        DemoZone("Rear", [f"vehicle-rear-{color}"]),
        DemoZone("Left side", [f"vehicle-side-{color}"]),
        DemoZone("Right side", [f"vehicle-right-side-{color}"]),
        DemoZone("Rims", [f"vehicle-rim-{color}"]),
        DemoZone("Interior", ["vehicle-interior"]),
        DemoZone("Documents", condition=None, note="Registration and insurance in the glovebox."),
    )
