import type { Translations } from '../en';

export const errors: Translations['errors'] = {
  unknown: 'Une erreur est survenue. Veuillez réessayer.',
  network: 'Pas de connexion. Vérifiez votre réseau et réessayez.',
  retryInMinutes: {
    one: 'Trop de tentatives. Réessayez dans une minute.',
    other: 'Trop de tentatives. Réessayez dans %{count} minutes.',
  },
  retryInHours: 'Vous avez atteint la limite du jour. Réessayez dans %{count} heures.',
  recoveredPhotos: {
    one: 'Votre photo a été ajoutée à votre brouillon.',
    other: 'Vos %{count} photos ont été ajoutées à votre brouillon.',
  },
  unreadableReports: {
    one: 'Un état des lieux de ce téléphone ne s’ouvre pas. Il est conservé ; essayez de mettre l’application à jour.',
    other:
      '%{count} états des lieux de ce téléphone ne s’ouvrent pas. Ils sont conservés ; essayez de mettre l’application à jour.',
  },
  validation: {
    required: 'Remplissez ce champ.',
    tooLong: 'Ce texte est trop long.',
    nameRequired: 'Saisissez un nom.',
    emailRequired: 'Saisissez une adresse e-mail.',
    emailInvalid: 'Saisissez une adresse e-mail valide.',
  },
  local: {
    zone_limit: 'Cet état des lieux compte déjà %{limit} zones.',
    zone_photo_limit: 'Cette zone compte déjà %{limit} photos.',
    report_photo_limit: 'Un état des lieux contient au plus %{limit} photos.',
    field_limit: 'Cet état des lieux compte déjà %{limit} champs.',
    marker_limit: 'Cette photo compte déjà %{limit} repères de dommage.',
    report_incomplete:
      'Cet état des lieux n’est pas prêt à être signé. Revenez en arrière pour voir ce qui manque.',
    draft_not_found: 'Cet état des lieux a déjà été signé ou supprimé.',
    photo_file_missing:
      'Une photo de « %{zoneName} » n’est plus sur ce téléphone. Supprimez-la, puis signez à nouveau.',
    photo_import_failed: 'Une photo n’a pas pu être ajoutée à « %{zoneName} ». Reprenez-la.',
    photo_dropped:
      'Une photo n’a pas pu être enregistrée. Revenez la reprendre, ou confirmez à nouveau sans elle.',
    storage_write_failed:
      'Enregistrement impossible sur ce téléphone. Libérez de l’espace et réessayez.',
  },
  api: {
    unauthorized: 'Votre session a pris fin. Veuillez vous reconnecter.',
    manager_required: 'Seul le responsable peut effectuer cette action.',
    not_found: 'Cet élément n’est plus disponible.',
    workspace_not_found: 'Vous ne faites plus partie de cette équipe.',
    validation_failed: 'Certaines informations ne sont pas valides. Vérifiez-les et réessayez.',
    payload_too_large: 'Ce fichier est trop volumineux.',
    rate_limited: 'Vous avez atteint la limite pour cette action.',
    service_unavailable: 'Asfound est indisponible pour le moment. Réessayez dans un instant.',
    internal_error: 'Une erreur est survenue de notre côté. Veuillez réessayer.',
    invalid_code: 'Ce code est incorrect.',
    code_expired: 'Ce code a expiré. Demandez-en un nouveau.',
    invalid_credentials: 'L’adresse e-mail ou le mot de passe est incorrect.',
    team_has_members:
      'Transférez d’abord la gestion ou retirez les autres membres de votre équipe.',
    invalid_image: 'Cette image est illisible. Choisissez-en une autre.',
    image_too_large: 'Cette image est trop grande. Choisissez-en une plus petite.',
    client_exists: 'Un client utilise déjà cette adresse e-mail.',
    report_locked: 'Cet état des lieux est signé et ne peut plus être modifié.',
    photos_missing: 'Certaines photos n’ont pas encore été envoyées.',
    signing_requirements_unmet: 'Il manque à cet état des lieux un élément requis pour le signer.',
    correction_limit_reached: 'Cette adresse a été corrigée trop de fois. Partagez plutôt le PDF.',
    insufficient_credits: 'Vous n’avez plus de crédit. Choisissez une formule pour l’envoyer.',
    invalid_transaction: 'La boutique n’a pas pu confirmer cet achat.',
    transaction_conflict: 'Cet achat appartient déjà à un autre espace de travail.',
    store_unavailable: 'La boutique est injoignable. Réessayez dans un instant.',
    seat_limit_reached: 'Toutes les places de votre équipe sont occupées.',
    already_member: 'Cette personne fait déjà partie de votre équipe ou a déjà été invitée.',
    team_plan_required: 'La formule Équipe est nécessaire pour inviter des collaborateurs.',
    invalid_member: 'Cette action est impossible pour ce membre.',
  },
};
