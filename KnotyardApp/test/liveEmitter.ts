import { act } from '@testing-library/react-native';
import type { LiveData, LiveEventName } from '@knotyard/contract/api/live';
import type { LiveConnection } from '../src/services/liveEvents';

/** Stands in for the socket. */
export const createLiveEmitter = () => {
  const handlers = new Set<(frame: object) => void>();
  const connections = new Set<LiveConnection>();
  const joining = members => member => {
    members.add(member);
    return () => members.delete(member);
  };
  const happen = async event => {
    await act(async () => event());
    await act(() => jest.advanceTimersByTimeAsync(20));
  };

  return {
    connect: joining(connections),
    subscribe: joining(handlers),
    emit: <Name extends LiveEventName>(event: Name, data: LiveData<Name>) =>
      happen(() => handlers.forEach(handler => handler({ event, data }))),
    reconnect: () =>
      happen(() => connections.forEach(({ onReconnect }) => onReconnect())),
  };
};
