import React from 'react';
import {
  act,
  render,
  screen,
  userEvent,
  isHiddenFromAccessibility,
} from '@testing-library/react-native';
import { Linking, RefreshControl, TextInput, View } from 'react-native';
import type { User } from '@knotyard/contract/api/people';
import { appLink } from '@knotyard/contract/website';
import { App } from '../App';
import type { NativeViews } from '../src/components/nativeViews';
import { createSavedSession } from '../src/services/savedSession';
import type { Services } from '../src/services/services';
import { NOW, tokenOf } from './fixtures/basics';
import type { Answers } from './memoryApi';
import { createPhone } from './phone';

jest.mock('react-native-safe-area-context', () => {
  const mock = require('react-native-safe-area-context/jest/mock');
  return mock.default;
});

const plainViews: NativeViews = {
  Gradient: ({ style, children }) => <View style={style}>{children}</View>,
  DayPicker: ({ title, day, onPick }) => (
    <TextInput aria-label={title} value={day} onChangeText={onPick} />
  ),
  LinePlot: () => null,
};

/** Lets time pass, and answers, timers and renders with it. */
export const settle = async (ms = 20) => {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  // Whatever that rendered may have asked for more.
  await act(() => jest.advanceTimersByTimeAsync(1));
};

export const pullToRefresh = async () => {
  const control = screen
    .UNSAFE_getAllByType(RefreshControl)
    .find(each => !isHiddenFromAccessibility(each));
  await act(async () => control.props.onRefresh());
  await settle();
};

interface AppSetup {
  /** The deep link that starts the app. */
  path?: string;
  signedInAs?: User;
  answers?: Answers;
  now?: string;
  /** Made beforehand, to delay an answer or go offline before the start. */
  phone?: ReturnType<typeof createPhone>;
  services?: Partial<Services>;
  views?: Partial<NativeViews>;
}

/** Starts the whole app on a phone of its own. */
export const renderApp = async ({
  path = '/',
  signedInAs,
  answers,
  now = NOW,
  phone = createPhone(answers),
  services,
  views,
}: AppSetup = {}) => {
  jest.setSystemTime(new Date(now));
  if (signedInAs) {
    const token = tokenOf(signedInAs);
    await createSavedSession(phone).save({ token, userId: signedInAs.id });
  }

  const start = async (link: string) => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(appLink(link));
    render(
      <App
        services={{ ...phone, ...services }}
        views={{ ...plainViews, ...views }}
      />,
    );
    await settle();
    await settle();
  };
  const happen = async (event: () => void) => {
    await act(async () => event());
    await settle();
  };
  await start(path);

  return {
    ...phone,
    user: userEvent.setup(),
    setOnline: (isOnline: boolean) =>
      happen(() => phone.network.setOnline(isOnline)),
    closeBrowser: () => happen(phone.browser.close),
    restart: async (link = path) => {
      // The cache is saved at most once a second.
      await settle(2000);
      screen.unmount();
      await start(link);
    },
  };
};
