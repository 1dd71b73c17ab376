import type { Translations } from '../en';

export const reports: Translations['reports'] = {
  title: 'État des lieux',
  stages: { handover: 'Départ', return: 'Retour' },
  actions: {
    copy: 'Nouveau sur ce modèle',
    copyHint: 'Mêmes zones, sans photos ni notes',
    resend: 'Renvoyer',
    share: 'Partager',
    openPlans: 'Formules',
    sendFromOwnWorkspace: 'Envoyer depuis mon espace',
  },
  deleteDraft: {
    title: 'Supprimer ce brouillon ?',
    message: 'Ses photos et ses notes seront définitivement supprimées de ce téléphone.',
    confirm: 'Supprimer le brouillon',
    done: 'Brouillon supprimé.',
  },
  locked: 'Verrouillé : un état des lieux signé ne peut plus être modifié',
  states: {
    waiting_for_connection: {
      title: 'En attente de connexion',
      message: 'Signé et conservé sur ce téléphone. Il partira dès que l’appli sera en ligne.',
    },
    uploading: { title: 'Signé, transfert en cours', message: 'Gardez l’application ouverte' },
    interrupted: {
      title: 'Signé, pas encore envoyé',
      message: 'L’envoi s’est interrompu sur le téléphone de l’auteur. Touchez Renvoyer.',
    },
    sending: { title: 'Signé, envoi en cours', message: 'Vous pouvez fermer l’appli' },
    sent: { title: 'Signé et envoyé', message: '%{signedAt}' },
    client_bounced: {
      title: 'Votre client ne l’a pas reçu',
      message: 'L’e-mail a été rejeté. Touchez Renvoyer pour corriger l’adresse.',
    },
    upload_failed: {
      title: 'Le transfert a échoué',
      message: 'Tout est conservé sur ce téléphone. Le renvoi reprend là où il s’est arrêté.',
    },
    insufficient_credits: {
      title: 'Plus de crédit pour l’envoyer',
      message: 'Il est signé et conservé. Achetez un crédit ou une formule, puis renvoyez-le.',
    },
    ready_to_resend: {
      title: 'Prêt à partir',
      message: 'Votre formule couvre désormais cet état des lieux. Touchez Renvoyer.',
    },
    removed_from_team: {
      title: 'Vous n’êtes plus dans cette équipe',
      message: 'Tout est conservé sur ce téléphone. Envoyez-le avec votre propre formule.',
    },
    rejected: {
      title: 'L’envoi n’a pas été accepté',
      message:
        'Tout est conservé sur ce téléphone. Renvoyez-le, ou envoyez-le depuis votre espace.',
    },
    all_bounced: {
      title: 'Personne ne l’a reçu',
      message: 'Tous les e-mails ont été rejetés. Vérifiez les adresses, puis renvoyez-le.',
    },
    delivery_failed: {
      title: 'Les e-mails ne sont pas partis',
      message: 'Le problème vient de chez nous et rien n’est perdu. Le renvoi est gratuit.',
    },
  },
  uploadProgress: 'Photos transférées : %{uploadedPhotoCount} sur %{totalPhotoCount}',
  offline: 'Hors ligne. Dernier état connu.',
  pdf: {
    open: 'Ouvrir le PDF',
    pageCount: { one: '%{count} page', other: '%{count} pages' },
    preparing: 'Préparation du PDF',
    unavailable: 'PDF prêt après l’envoi',
    position: 'Page %{position} sur %{total}',
    truncated: 'Partagez le PDF pour lire ses %{pageCount} pages.',
  },
  recipients: {
    title: 'Destinataires',
    currentUser: 'Vous',
    kinds: { client: 'Client', author: 'Auteur', extra: 'Copie' },
    states: { queued: 'En attente', sent: 'Envoyé', bounced: 'Rejeté', unsent: 'Non envoyé' },
    bounceReason: 'Adresse injoignable',
    loadFailed: 'Destinataires indisponibles',
  },
  resend: {
    title: 'Renvoyer l’état des lieux',
    message: 'Le même PDF signé est renvoyé, sans utiliser de crédit.',
    clientEmail: 'E-mail du client',
    unchangedHint: 'Une faute de frappe ? Corrigez-la ici.',
    correctedHint: 'Seule cette adresse le recevra. Le document signé ne change pas.',
    confirm: 'Renvoyer à tous',
    confirmCorrection: 'Envoyer à cette adresse',
    done: 'L’état des lieux est en route.',
  },
  saveAddress: {
    title: 'Enregistrer la nouvelle adresse',
    hint: 'Votre carnet indique encore %{email}',
    done: 'Adresse enregistrée pour les prochains envois.',
  },
  followUp: {
    move_out: { start: 'Dupliquer pour la sortie', resume: 'Reprendre la sortie' },
    return: { start: 'Faire l’état de retour', resume: 'Reprendre l’état de retour' },
    startHint: 'Mêmes zones, avant et après',
    resumeHint: 'Brouillon sur ce téléphone',
    downloading: 'Récupération des photos…',
  },
  links: {
    move_in: 'État des lieux d’entrée',
    move_out: 'État des lieux de sortie',
    handover: 'État des lieux de départ',
    return: 'État des lieux de retour',
    signedOn: 'Signé le %{date}',
  },
  details: {
    title: 'Détails',
    signer: 'Signé par',
    author: 'Établi par',
    signedAt: 'Signé le',
    reference: 'Référence',
  },
  zone: {
    notInspected: 'Non contrôlé',
    noPhoto: 'Aucune photo',
    worse: 'Dégradation',
    added: 'Ajoutée',
    removed: 'Retirée',
    photo: '%{zoneName}, photo %{position}',
    earlierPhoto: '%{zoneName}, photo antérieure %{position}',
  },
  viewer: {
    previous: 'Précédente',
    next: 'Suivante',
    position: 'Photo %{position} sur %{total}',
    earlierTitle: 'Précédent · %{zoneName}',
    captions: { camera: 'Prise le %{time}', library: 'Importée · %{time}' },
    unavailable: 'Indisponible pour le moment.',
  },
};
