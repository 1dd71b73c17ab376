import { useTranslation } from '../contexts/LanguageContext';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';

/** Returns a function that opens a URL, and shows a toast when no app handles it. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { links } = useServices();
  const { showToast } = useToast();

  return (url) =>
    links.openUrl(url).catch(() => showToast({ message: t('common.linkFailed'), tone: 'error' }));
}
