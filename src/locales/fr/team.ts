import type { Translations } from '../en';

export const team: Translations['team'] = {
  seatsUsed: 'Places occupées : %{count} sur %{limit}',
  members: 'Membres',
  invitations: 'Invitations en attente',
  you: '%{name} (vous)',
  manageMember: 'Gérer %{name}',
  statuses: { active: 'Actif', unseated: 'Sans place', invited: 'Invité' },
  expires: 'Expire le %{date}',
  seePlan: 'Voir la formule Équipe',
  firstInvitation: {
    title: 'Invitez votre équipe',
    message: 'Chacun fait signer sur son téléphone, et vous voyez tous les états des lieux.',
  },
  upsell: {
    title: 'Travaillez en équipe',
    message: 'Des états des lieux illimités dès 5 personnes, avec un seul abonnement.',
    accounts: { title: 'Un compte pour chacun', message: 'Chaque document nomme son auteur.' },
    reports: { title: 'Un seul historique', message: 'Chaque membre ne voit que le sien.' },
    clients: { title: 'Un fichier clients, un logo', message: 'Partagés par toute l’équipe.' },
  },
  notices: {
    lapsed: {
      title: 'Votre formule Équipe a pris fin',
      message:
        'Membres et états des lieux sont conservés. Renouvelez-la pour couvrir vos membres et inviter.',
    },
    unseated: {
      title: { one: '1 membre n’a pas de place', other: '%{count} membres n’ont pas de place' },
      message:
        'Ajoutez des places ou retirez quelqu’un. Sans place, on signe avec les crédits de l’équipe.',
    },
  },
  invite: {
    title: 'Inviter un collègue',
    message:
      'Il lui suffit de se connecter à Asfound avec cette adresse et d’accepter sous 14 jours.',
    field: 'E-mail',
    placeholder: 'collegue@entreprise.fr',
    submit: 'Envoyer l’invitation',
    done: 'Invitation envoyée à %{email}.',
  },
  seatLimit: {
    title: 'Les %{limit} places sont occupées',
    message: 'Ajoutez une place, ou libérez-en une en retirant un membre ou une invitation.',
    offer: 'Avec une place de plus, la formule coûte %{price} par mois. L’invitation part ensuite.',
    maximum: 'C’est le maximum pour une équipe. Retirez d’abord un membre ou une invitation.',
  },
  cancelInvitation: {
    action: 'Retirer l’invitation de %{name}',
    title: 'Retirer cette invitation ?',
    message: '%{name} ne pourra plus rejoindre l’équipe, et sa place sera libérée.',
    confirm: 'Retirer l’invitation',
    done: 'Invitation retirée.',
  },
  removeMember: {
    action: 'Retirer de l’équipe',
    hint: 'Vous gardez ses états des lieux',
    title: 'Retirer %{name} ?',
    message:
      'Son accès prend fin immédiatement. Ses états des lieux restent dans l’historique, sauf ceux en attente sur son téléphone.',
    confirm: 'Retirer',
    done: '%{name} ne fait plus partie de l’équipe.',
  },
  transferManagement: {
    action: 'Nommer responsable',
    hint: 'Vous devenez membre',
    title: 'Nommer %{name} responsable ?',
    message:
      'Vous devenez membre et ne voyez plus que vos états des lieux. L’abonnement reste à l’équipe et vous est facturé jusqu’à sa résiliation.',
    confirm: 'Transférer la gestion',
    done: '%{name} gère désormais l’équipe.',
  },
  received: {
    title: 'Rejoindre %{workspaceName}',
    untitled: 'Rejoindre une équipe',
    message: '%{inviterName} vous invite. Les états des lieux de votre espace restent privés.',
    accept: 'Accepter',
    decline: 'Refuser',
    accepted: 'Bienvenue dans l’équipe. Changez d’espace depuis le menu.',
    declined: 'Invitation refusée.',
    noSeat: 'Cette équipe n’a plus de place. Demandez à %{inviterName} d’en ajouter une.',
  },
};
