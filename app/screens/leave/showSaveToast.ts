import { showToast } from '../../store/toastStore';

/**
 * Shows `message` when `stored` has every value of `sent`. It does not when the form was edited
 * after a lost response, because a retry returns the record of the first attempt.
 */
export function showSaveToast<Stored>(
  message: string,
  stored: Stored,
  sent: Partial<Stored>,
): void {
  const keys = Object.keys(sent) as (keyof Stored)[];
  if (keys.every((key) => stored[key] === sent[key])) showToast(message);
  else showToast('Your first try was already saved, without your later changes', 'error');
}
