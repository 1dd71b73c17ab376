import type { Translations } from '../en';

export const auth: Translations['auth'] = {
  title: 'Connexion',
  signIn: 'Se connecter',
  usePassword: 'Utiliser un mot de passe',
  welcome: {
    title: 'L’état des lieux,\nsigné sur place.',
    message: 'Photos, notes et signature. Votre client reçoit le PDF sur-le-champ.',
    email: 'E-mail',
    emailPlaceholder: 'vous@entreprise.fr',
    assurances: 'Essai offert · Hébergé dans l’UE · Sans pub',
    scenes: { livingRoom: 'Séjour', vehicle: 'Côté gauche' },
  },
  code: {
    title: 'Ouvrez vos e-mails',
    message: 'Saisissez le code à 6 chiffres envoyé à',
    label: 'Code à 6 chiffres',
    resend: 'Envoyer un nouveau code',
    resent: 'Un nouveau code est en route.',
  },
  password: {
    title: 'Bon retour',
    message: 'Saisissez le mot de passe de',
    label: 'Mot de passe',
    required: 'Saisissez votre mot de passe.',
    forgotten: 'Recevoir plutôt un code par e-mail',
  },
};
