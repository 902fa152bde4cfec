import { getUnixTime } from 'date-fns/getUnixTime';
import type { Adapter, AdapterPayload } from 'oidc-provider';

/** In-memory storage for one model. The library's default warns on each start. */
export const createMemoryAdapter = (): Adapter => {
  const payloads = new Map<string, AdapterPayload>();
  const findBy = async (
    field: 'uid' | 'userCode',
    value: string,
  ): Promise<AdapterPayload | undefined> =>
    [...payloads.values()].find(payload => payload[field] === value);

  return {
    find: async id => payloads.get(id),
    findByUid: uid => findBy('uid', uid),
    findByUserCode: userCode => findBy('userCode', userCode),
    upsert: async (id, payload) => {
      payloads.set(id, payload);
    },
    consume: async id => {
      payloads.set(id, {
        ...payloads.get(id),
        consumed: getUnixTime(new Date()),
      });
    },
    destroy: async id => {
      payloads.delete(id);
    },
    revokeByGrantId: async grantId => {
      for (const [id, payload] of payloads) {
        if (payload.grantId === grantId) {
          payloads.delete(id);
        }
      }
    },
  };
};
