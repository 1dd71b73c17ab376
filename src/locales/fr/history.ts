import type { Translations } from '../en';

export const history: Translations['history'] = {
  searchPlaceholder: 'Client, plaque, adresse',
  days: { today: 'Aujourd’hui', yesterday: 'Hier' },
  bounced: 'Une adresse a été rejetée',
  credits: {
    unlimited: 'Illimité',
    none: 'Aucun crédit',
    free: '1 état des lieux offert',
    allowance: 'Reste %{count} sur %{allowance}',
    held: { one: '1 crédit restant', other: '%{count} crédits restants' },
  },
  filters: {
    title: 'Filtres',
    all: 'Tous',
    status: 'Statut',
    author: 'Réalisé par',
    everyone: 'Toute l’équipe',
    remove: 'Retirer le filtre %{name}',
    showResults: 'Voir les résultats',
  },
  empty: {
    title: 'Aucun état des lieux',
    message: 'Prenez les photos, faites signer votre client, et vous recevez tous deux le PDF.',
  },
  noResults: {
    title: 'Aucun résultat',
    message: 'Vérifiez l’orthographe ou retirez des filtres.',
    clear: 'Tout afficher',
  },
  loadMoreFailed: 'La suite de la liste n’a pas pu être chargée.',
  loadMore: 'Afficher la suite',
  offline: {
    title: 'Vous êtes hors ligne',
    message: 'Vous pouvez continuer à faire signer vos états des lieux.',
  },
  queue: {
    waiting: 'En attente de connexion',
    safe: {
      one: '1 état des lieux signé est conservé sur ce téléphone.',
      other: '%{count} états des lieux signés sont conservés sur ce téléphone.',
    },
    sending: { one: 'Envoi d’un état des lieux', other: 'Envoi de %{count} états des lieux' },
    keepOpen: 'Gardez l’application ouverte.',
    progress: 'Photos envoyées : %{uploaded} sur %{total}.',
    failed: { one: '1 envoi a échoué', other: '%{count} envois ont échoué' },
    failedMessage: 'Rien n’est perdu.',
    openFailed: 'Voir',
  },
};
