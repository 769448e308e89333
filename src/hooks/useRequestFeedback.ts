import {showToast} from 'components/Toast';
import {getErrorMessage} from 'i18n/getErrorMessage';
import {useState} from 'react';

/** Tracks a request that the user started, and shows its outcome as a toast. */
export function useRequestFeedback() {
  const [isPending, setIsPending] = useState(false);

  /** Resolves to whether `request` succeeded. */
  const trackRequest = async (
    request: Promise<unknown>,
    successMessage?: string,
  ) => {
    setIsPending(true);
    try {
      await request;
      if (successMessage) {
        showToast('success', successMessage);
      }
      return true;
    } catch (error) {
      showToast('error', getErrorMessage(error));
      return false;
    } finally {
      setIsPending(false);
    }
  };

  return {isPending, trackRequest};
}
