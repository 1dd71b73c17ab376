import type { Translations } from '../en';

export const reports: Translations['reports'] = {
  actions: {
    copy: 'Nouveau sur ce modèle',
    copyHint: 'Mêmes zones, sans photos ni notes',
  },
  deleteDraft: {
    title: 'Supprimer ce brouillon ?',
    message: 'Ses photos et ses notes seront définitivement supprimées de ce téléphone.',
    confirm: 'Supprimer le brouillon',
    done: 'Brouillon supprimé.',
  },
};
