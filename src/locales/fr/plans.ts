import type { Translations } from '../en';

export const plans: Translations['plans'] = {
  names: {
    discovery: 'Découverte',
    single: 'À l’unité',
    essential: 'Essentiel',
    pro: 'Pro',
    team: 'Équipe',
  },
  stores: { app_store: 'l’App Store', play_store: 'Google Play' },
  summary: {
    ownPlan: 'Votre formule',
    teamPlan: 'La formule de votre équipe',
    used: 'Utilisés : %{count} sur %{allowance}',
    unlimited: 'Illimité',
    signed: { one: '%{count} signé sur la période', other: '%{count} signés sur la période' },
    credits: { one: '1 état des lieux disponible', other: '%{count} états des lieux disponibles' },
    noCredit: 'Aucun état des lieux disponible',
    extraCredits: { one: '+1 crédit', other: '+%{count} crédits' },
    reserved: { one: '1 envoi en attente', other: '%{count} envois en attente' },
    renews: 'Échéance le %{date}',
    ends: 'Fin le %{date}',
  },
  offers: {
    label: 'Choisir une formule',
    current: 'Actuelle',
    once: 'une fois',
    monthly: 'par mois',
    descriptions: {
      single: 'Un état des lieux, sans date limite',
      essential: '20 états des lieux par mois',
      pro: 'États des lieux illimités',
      team: 'Illimité, dès 5 utilisateurs',
    },
  },
  seats: { count: '%{count} places', add: 'Ajouter une place', remove: 'Retirer une place' },
  actions: {
    buy: 'Acheter à l’unité · %{price}',
    subscribe: '%{plan} pour %{price}/mois',
    switch: 'Passer à %{plan} · %{price}/mois',
    changeSeats: '%{count} places pour %{price}/mois',
    manage: 'Gérer l’abonnement',
    restore: 'Restaurer les achats',
  },
  warnings: {
    fewerSeats:
      'Les membres sans place gardent leurs états des lieux, mais la formule ne les couvre plus.',
    otherStore:
      'Votre formule actuelle est facturée par %{store}. Résiliez-la pour ne pas payer deux fois.',
  },
  legal: {
    renewal: 'Renouvellement mensuel, sans engagement. Résiliable à tout moment dans la boutique.',
    terms: 'Conditions',
    privacy: 'Confidentialité',
  },
  outcomes: {
    credited: 'Un état des lieux a été crédité.',
    subscribed: 'Votre nouvelle formule est active.',
    scheduled: 'Votre formule changera à la fin de cette période.',
    pending: 'Votre achat est enregistré et sera activé sous peu.',
    cancelled: 'Achat annulé. Rien n’a été débité.',
    failed: 'L’achat n’a pas abouti. Vérifiez votre moyen de paiement et réessayez.',
    restored: 'Vos achats ont été restaurés.',
    nothingToRestore: 'Ce compte n’a aucun achat à restaurer.',
    storeUnreachable: 'La boutique est injoignable. Réessayez dans un instant.',
  },
  purchaseConfirmed: 'Votre achat est validé.',
  notices: {
    noCredit: {
      title: 'Vous n’avez plus de crédit',
      message: 'Achetez un état des lieux ou choisissez une formule pour continuer.',
      untilRenewal:
        'Votre forfait se recharge le %{date}. Achetez à l’unité ou passez en illimité.',
    },
    expired: {
      title: 'Formule %{plan} terminée le %{date}',
      message: 'Vous gardez vos états des lieux et vos crédits restants.',
    },
    pending: {
      title: 'Achat en cours de validation',
      message: 'Inutile de racheter : nous réessayons jusqu’à son activation.',
    },
    offline: {
      title: 'Vous êtes hors ligne',
      message: 'Connectez-vous à Internet pour changer de formule.',
    },
  },
  storeUnreachable: {
    title: 'La boutique est injoignable',
    message: 'Les prix n’ont pas pu être chargés. Votre formule et vos crédits restent valables.',
  },
  unsupported: {
    title: 'Achats indisponibles',
    message:
      'Cette version de l’application ne permet pas d’acheter. Votre formule et vos crédits restent valables.',
  },
  member: {
    seated: {
      title: 'Votre équipe vous couvre',
      message: 'Vos états des lieux sont illimités. Votre responsable s’occupe de la formule.',
    },
    unseated: {
      title: 'Vous n’avez pas de place',
      message:
        'Demandez à votre responsable de renouveler la formule Équipe ou d’ajouter une place. D’ici là, vous utilisez les crédits de l’équipe.',
    },
  },
};
