import type { Translations } from '../en';

export const clients: Translations['clients'] = {
  searchPlaceholder: 'Nom, e-mail ou téléphone',
  newClient: 'Nouveau client',
  editClient: 'Modifier le client',
  saved: 'Client enregistré.',
  empty: {
    title: 'Aucun client',
    message:
      'Ajoutez-en un ici ou pendant un état des lieux. Vous ne saisirez ses coordonnées qu’une fois.',
  },
  noResults: {
    title: 'Aucun client trouvé',
    message: 'Vérifiez l’orthographe ou ajoutez un client.',
  },
  notFound: {
    title: 'Ce client a été supprimé',
    message: 'Ses états des lieux restent dans l’historique.',
  },
  fields: {
    name: 'Nom',
    email: 'E-mail',
    emailHint: 'Le PDF est envoyé à cette adresse.',
    phone: 'Téléphone (facultatif)',
    notes: 'Notes (facultatif)',
    notesHint: 'Ces notes ne figurent sur aucun état des lieux.',
  },
  existing: {
    title: 'Déjà dans vos clients',
    message: '%{name} utilise cette adresse e-mail.',
    open: 'Ouvrir %{name}',
  },
  detail: {
    title: 'Client',
    mail: 'Envoyer un e-mail',
    call: 'Appeler',
    notes: 'Notes',
    reports: 'États des lieux',
    noReports: 'Aucun état des lieux pour ce client',
    noReportsMessage: 'Ses brouillons et états des lieux signés apparaîtront ici.',
    local: 'Sur ce téléphone uniquement',
    localMessage: 'Ces coordonnées proviennent d’un état des lieux qui n’est pas encore envoyé.',
  },
  deletion: {
    action: 'Supprimer le client',
    title: 'Supprimer %{name} ?',
    message: 'Ce client quitte votre carnet. Ses états des lieux restent dans l’historique.',
    done: 'Client supprimé.',
  },
};
