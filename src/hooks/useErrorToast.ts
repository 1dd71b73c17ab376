import { useErrorMessage } from './useErrorMessage';
import { useToast } from '../contexts/ToastContext';

/** Returns a function that shows any error as a translated toast. */
export function useErrorToast(): (error: unknown) => void {
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  return (error) => showToast({ message: getErrorMessage(error), tone: 'error' });
}
