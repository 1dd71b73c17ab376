import type { Translations } from '../en';

export const signing: Translations['signing'] = {
  review: {
    title: 'Récapitulatif',
    sign: 'Signer',
    photos: { one: 'Photo', other: 'Photos' },
    earlierValue: '%{stage} : %{value}',
    sections: {
      flagged: 'À signaler à votre client',
      other: 'Autres zones',
      all: 'Zones',
      removed: 'Absentes de cet état des lieux',
    },
    emptyFieldCount: {
      one: '%{count} information à compléter',
      other: '%{count} informations à compléter',
    },
    uninspectedCount: {
      one: '%{count} zone non contrôlée',
      other: '%{count} zones non contrôlées',
    },
    inspectZone: 'Contrôler la zone %{zoneName}',
    commentLabel: 'Observations générales',
    commentPlaceholder: 'Autre chose à consigner (facultatif)',
    signerName: 'Nom du signataire',
    signerHint: 'Le PDF sera envoyé à %{email}.',
    authorName: 'Votre nom',
    authorNameHint: 'Imprimé sur vos états des lieux et enregistré dans votre profil.',
  },
  authorSignature: {
    add: 'Ajouter votre signature',
    optional: 'Facultative, à côté de celle du client.',
    recommended: 'Pour un logement, les deux parties signent.',
    suggestion: 'Ajoutez d’abord votre signature',
    added: 'Votre signature',
    remove: 'Retirer votre signature',
  },
  missing: {
    zone: 'Il manque une zone',
    content: 'Il manque une photo ou une note',
    subject: 'Il manque le nom du bien',
    clientName: 'Il manque le nom du client',
    clientEmail: 'L’e-mail du client est incorrect',
    authorName: 'Il manque votre nom',
    signerName: 'Il manque le nom du signataire',
  },
  pad: {
    titles: { client: 'Signature', author: 'Votre signature' },
    agreement: 'J’ai vérifié cet état des lieux (%{subject}) et j’en approuve le contenu.',
    label: 'Zone de signature',
    hint: 'Signez avec le doigt',
    clear: 'Effacer',
    confirm: 'Valider',
  },
};
