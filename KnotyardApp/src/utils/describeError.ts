import { t } from 'i18next';
import { ApiError } from '../services/apiError';

const describeWait = (seconds?: number): string => {
  if (!seconds) {
    return t('errors.waitAWhile');
  }
  if (seconds < 60) {
    return t('errors.waitSeconds', { count: seconds });
  }
  const minutes = Math.ceil(seconds / 60);
  return minutes < 60
    ? t('errors.waitMinutes', { count: minutes })
    : t('errors.waitHours', { count: Math.ceil(minutes / 60) });
};

/** Any failure, in words that a person can act on. */
export const describeError = (error: unknown): string => {
  if (!(error instanceof ApiError)) {
    return t('errors.unexpected');
  }
  const { status, sentence, retryAfterSeconds } = error.details;
  // By status, because a proxy may refuse these before the server sees them.
  if (status === 429) {
    return t('errors.tooOften', { wait: describeWait(retryAfterSeconds) });
  }
  if (status === 413) {
    return t('errors.tooLarge');
  }
  if (error.code === 'timeout' || error.code === 'unreachable') {
    return t(`errors.${error.code}`);
  }
  return sentence ?? t('errors.unreadable');
};
