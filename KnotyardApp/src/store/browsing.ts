import { t } from 'i18next';
import { failedWith } from '../services/apiError';
import type { Browser } from '../services/services';
import { describeError } from '../utils/describeError';
import { callAsViewer } from './session';
import { selectViewerId } from './slices/sessionSlice';
import { toastShown } from './slices/toastSlice';
import type { Thunk } from './store';

// A second page at once is refused on iOS, and hangs on Android.
const inUse = new WeakSet<Browser>();

const browse =
  (visit: (browser: Browser) => Promise<void>): Thunk<Promise<void>> =>
  async (dispatch, _, { services: { browser } }) => {
    if (inUse.has(browser)) {
      return;
    }
    inUse.add(browser);
    try {
      await visit(browser);
    } catch (error) {
      if (!failedWith(error, 'session_ended')) {
        dispatch(toastShown(describeError(error)));
      }
    } finally {
      inUse.delete(browser);
    }
  };

export const openWebsite =
  (path: string): Thunk<Promise<void>> =>
  (dispatch, getState, { services, queryClient }) =>
    dispatch(
      browse(async browser => {
        const { url } = selectViewerId(getState())
          ? await dispatch(callAsViewer('createHandoff', { path }))
          : { url: services.serverUrl + path };
        await browser.open(url);
        // Anything may have been changed there.
        void queryClient.invalidateQueries();
      }),
    );

export const openLink =
  (url: string): Thunk<Promise<void>> =>
  async dispatch => {
    if (/^https?:\/\//i.test(url)) {
      await dispatch(browse(browser => browser.open(url)));
    } else {
      dispatch(toastShown(t('errors.notWebLink')));
    }
  };
