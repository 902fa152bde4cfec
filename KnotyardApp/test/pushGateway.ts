import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import type { PushMessage, PushPermission } from '../src/services/pushGateway';
import { settle } from './renderApp';

export const aPush = (fields: Partial<PushMessage> = {}): PushMessage => ({
  notificationId: '7',
  kind: 'launch_live',
  title: 'Tidepool is live',
  targetRef: '/products/12',
  wasTapped: false,
  ...fields,
});

export const createTestGateway = (permission: PushPermission = 'granted') => {
  const handlers = new Set<(message: PushMessage) => void>();
  const gateway = {
    permission,
    register: jest.fn(async () =>
      gateway.permission === 'denied' ? null : 'device-token',
    ),
    permissionState: async () => gateway.permission,
    onReceive: handler => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    deliver: async (message: PushMessage) => {
      await act(async () => handlers.forEach(handler => handler(message)));
      await settle();
    },
  };
  return gateway;
};

export const leaveAndReturn = async () => {
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
  await settle();
};
