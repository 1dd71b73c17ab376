export const reports = {
  actions: {
    copy: 'New report like this one',
    copyHint: 'Same zones, no photos or notes',
  },
  deleteDraft: {
    title: 'Delete this draft?',
    message: 'Its photos and notes will be deleted from this phone. This cannot be undone.',
    confirm: 'Delete draft',
    done: 'Draft deleted.',
  },
};
