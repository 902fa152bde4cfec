import { screen } from '@testing-library/react-native';
import { ada } from '../../../test/fixtures/basics';
import { failing } from '../../../test/memoryApi';
import { createPhone } from '../../../test/phone';
import {
  aPush,
  createTestGateway,
  leaveAndReturn,
} from '../../../test/pushGateway';
import { renderApp, settle } from '../../../test/renderApp';

describe('live events', () => {
  it('move a count forwards only, and an unknown one changes nothing', async () => {
    const { api, liveEvents } = await renderApp();
    const [launch] = (await api.call('listLaunches', {})).items;
    const count = (upvotes, voteVersion) => ({
      targetType: 'launch',
      targetId: launch.id,
      upvotes,
      voteVersion,
    });

    await liveEvents.emit('vote.count', count(777, 901));
    await liveEvents.emit('vote.count', count(776, 900));
    await liveEvents.emit('vote.recount', count(1, 902));
    expect(screen.getByRole('button', { name: /777 votes/ })).toBeOnTheScreen();
  });

  it('are made up for by a refetch after a reconnect', async () => {
    const { api, liveEvents } = await renderApp();
    await liveEvents.reconnect();

    expect(api.inputsTo('listLaunches')).toHaveLength(2);
  });

  it('come over a new connection, with no ticket, once the sign-in ends', async () => {
    const phone = createPhone({ createLiveTicket: { ticket: 'one-use' } });
    const disconnect = jest.fn();
    const connect = jest.spyOn(phone.liveEvents, 'connect');
    connect.mockReturnValue(disconnect);
    await renderApp({ phone, signedInAs: ada });
    expect(await connect.mock.lastCall[0].getTicket()).toBe('one-use');

    phone.api.fail('listNotifications', 'signed_out');
    await leaveAndReturn();
    expect(disconnect).toHaveBeenCalledTimes(1);
    expect(await connect.mock.lastCall[0].getTicket()).toBeNull();
  });
});

describe('the device', () => {
  it('isn’t asked for permission before a sign-in', async () => {
    const push = createTestGateway('undetermined');
    await renderApp({ services: { push } });

    expect(push.register).not.toHaveBeenCalled();
  });

  it('is registered again after a failure, and not after a success', async () => {
    const { api } = await renderApp({
      signedInAs: ada,
      services: { push: createTestGateway() },
      answers: { registerDevice: failing('unreachable') },
    });
    api.answer('registerDevice', undefined);
    await leaveAndReturn();
    await leaveAndReturn();

    const device = { token: 'device-token', platform: 'ios' };
    expect(api.inputsTo('registerDevice')).toEqual([device, device]);
  });
});

describe('a push', () => {
  const openApp = async (path = '/') => {
    const push = createTestGateway();
    const app = await renderApp({ path, signedInAs: ada, services: { push } });
    return { ...app, push };
  };
  const target = () => screen.queryByRole('heading', { name: 'Tidepool' });

  it('that started the app opens its target and is marked read', async () => {
    const onReceive = handler => {
      handler(aPush({ wasTapped: true }));
      return () => {};
    };
    const { api } = await renderApp({
      signedInAs: ada,
      services: { push: { ...createTestGateway(), onReceive } },
    });

    expect(target()).toBeOnTheScreen();
    expect(api.inputsTo('markNotificationRead')).toEqual([{ id: '7' }]);
  });

  it('that arrives during use opens its target only from its banner', async () => {
    const { user, push } = await openApp();
    await push.deliver(aPush());
    expect(target()).not.toBeOnTheScreen();

    await user.press(screen.getByText('Tidepool is live'));
    await settle();
    expect(target()).toBeOnTheScreen();
  });

  it('takes its banner away after a while', async () => {
    const { push } = await openApp();
    await push.deliver(aPush());
    expect(screen.getByText('Tidepool is live')).toBeOnTheScreen();

    await settle(5000);
    expect(screen.queryByText('Tidepool is live')).not.toBeOnTheScreen();
  });

  it('has no banner over the conversation that it is about', async () => {
    const { push } = await openApp('/conversations/4');

    await push.deliver(aPush({ title: 'Here', targetRef: '/conversations/4' }));
    expect(screen.queryByText('Here')).not.toBeOnTheScreen();
    await push.deliver(aPush({ title: 'Away', targetRef: '/conversations/5' }));
    expect(screen.getByText('Away')).toBeOnTheScreen();
  });
});
