"""The PDF's fixed text. A dataclass, so that a missing translation fails the type check."""

from dataclasses import dataclass

from asfound.schemas import Language


@dataclass(frozen=True, kw_only=True)
class PdfLabels:
    """Tuples are (singular, plural) for counts and (earlier, current) for stages."""

    report: str
    made_with: str
    page_count_separator: str
    client: str
    author: str
    date: str
    compared_with: str
    summary: str
    zone_count: tuple[str, str]
    photo_count: tuple[str, str]
    degraded_zone_count: tuple[str, str]
    good: str
    worn: str
    damaged: str
    not_inspected: str
    no_photo_or_note: str
    degraded: str
    added: str
    removed: str
    absent_from_earlier_report: str
    absent_from_current_report: str
    housing_stages: tuple[str, str]
    rental_stages: tuple[str, str]
    earlier_value: str
    omitted_photos_notice: str
    photo_name: str
    taken_at: str
    imported_at: str
    general_comment: str
    signature_heading: tuple[str, str]
    agreement: str
    signed_at: str
    closed_at: str
    received_at: str


PDF_LABELS = {
    Language.EN: PdfLabels(
        report="Report {reference}",
        made_with="Made with Asfound",
        page_count_separator="of",
        client="Client",
        author="Made by",
        date="Date",
        compared_with="Compared with",
        summary="Summary",
        zone_count=("{count} zone", "{count} zones"),
        photo_count=("{count} photo", "{count} photos"),
        degraded_zone_count=("{count} zone got worse", "{count} zones got worse"),
        good="Good",
        worn="Worn",
        damaged="Damaged",
        not_inspected="Not inspected",
        no_photo_or_note="No photo or note",
        degraded="Worse",
        added="Added",
        removed="Removed",
        absent_from_earlier_report="Not in the earlier report",
        absent_from_current_report="Not in this report",
        housing_stages=("Move-in", "Move-out"),
        rental_stages=("Handover", "Return"),
        earlier_value="{stage}: {value}",
        omitted_photos_notice=(
            "To fit in an e-mail, this PDF shows only the first earlier photo of each zone. "
            "All earlier photos are in report {reference}."
        ),
        photo_name="Photo {number}",
        taken_at="Taken {time}",
        imported_at="Imported · {time}",
        general_comment="General comment",
        signature_heading=("Signature", "Signatures"),
        agreement="I have checked this report on {subject} and agree with what it records.",
        signed_at="Signed {time}",
        closed_at="Report closed {time}",
        received_at="Received by the Asfound server on {time}",
    ),
    Language.FR: PdfLabels(
        report="État des lieux n°\u00a0{reference}",
        made_with="Réalisé avec Asfound",
        page_count_separator="sur",
        client="Client",
        author="Établi par",
        date="Date",
        compared_with="Comparé avec",
        summary="Récapitulatif",
        zone_count=("{count} zone", "{count} zones"),
        photo_count=("{count} photo", "{count} photos"),
        degraded_zone_count=("{count} zone dégradée", "{count} zones dégradées"),
        good="Bon",
        worn="Usé",
        damaged="Abîmé",
        not_inspected="Non contrôlé",
        no_photo_or_note="Ni photo ni observation",
        degraded="Dégradation",
        added="Zone ajoutée",
        removed="Zone retirée",
        absent_from_earlier_report="Absente de l’état des lieux précédent",
        absent_from_current_report="Absente de cet état des lieux",
        housing_stages=("Entrée", "Sortie"),
        rental_stages=("Départ", "Retour"),
        earlier_value="{stage}\u00a0: {value}",
        omitted_photos_notice=(
            "Pour tenir dans un e-mail, ce PDF ne reprend que la première photo antérieure de "
            "chaque zone. Toutes figurent dans l’état des lieux n°\u00a0{reference}."
        ),
        photo_name="Photo {number}",
        taken_at="Prise le {time}",
        imported_at="Importée · {time}",
        general_comment="Observations générales",
        signature_heading=("Signature", "Signatures"),
        agreement="J’ai vérifié cet état des lieux ({subject}) et j’en approuve le contenu.",
        signed_at="Signé le {time}",
        closed_at="Clôturé le {time}",
        received_at="Reçu par le serveur Asfound le {time}",
    ),
}
