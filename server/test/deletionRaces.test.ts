import { AsyncResource } from 'node:async_hooks';
import { removePost } from '../services/community/posts';
import { removeThread } from '../services/community/threads';
import { importFile } from '../services/imports/importFile';
import { products } from '../services/imports/kinds/products';
import { deleteListing } from '../services/listings/listings';
import { deleteAccount } from '../services/privacy/deletion';
import { setVote } from '../services/votes';
import { asOwner } from './support/builders';
import { asAuthor, openThread, reply } from './support/community';
import {
  raceWithTransaction,
  waitForBlockedQuery,
} from './support/concurrency';
import { findCounterMismatches } from './support/schema';
import { serverForEachTest } from './support/server';

const server = serverForEachTest();

const targetFactories = {
  launch: async owner => {
    const product = await server.product(owner, 'Tidepool');
    const { id } = await server.launch(product);
    return {
      id,
      deleteTarget: () => deleteListing(server.context, asOwner(product)),
    };
  },
  thread: async owner => {
    const thread = await openThread(server, owner);
    return {
      id: thread.id,
      deleteTarget: () => removeThread(server.context, asAuthor(thread)),
    };
  },
  post: async owner => {
    const post = await reply(server, owner, await openThread(server, owner));
    return {
      id: post.id,
      deleteTarget: () => removePost(server.context, asAuthor(post)),
    };
  },
};

it.each(Object.keys(targetFactories))(
  'deletes a %s without a deadlock while a vote on it is being withdrawn',
  async targetType => {
    const owner = await server.member('Owner');
    const voter = await server.member('Voter');
    const { id, deleteTarget } = await targetFactories[targetType](owner);
    const target = { targetType, targetId: id };
    await voter.api.castVote(target);

    await raceWithTransaction(
      server,
      () => setVote(server.context, voter.id, target, false),
      deleteTarget,
    );

    expect(await findCounterMismatches(server)).toEqual([]);
  },
);

it.each([
  ['listing', product => deleteListing(server.context, asOwner(product))],
  ['owner', product => deleteAccount(server.context, product.ownerId)],
])(
  'deletes the %s without a deadlock while an import updates the product',
  async (_, deleteRecord) => {
    const product = await server.product(await server.member('Ada'), 'Aster', {
      websiteUrl: 'aster.example',
    });
    const startDeletion = AsyncResource.bind(deleteRecord);
    let deletion;
    const finishOnceDeletionIsBlocked = async context => {
      deletion = startDeletion(product);
      await waitForBlockedQuery(server);
      await products.finish(context);
    };

    await importFile(
      server.context,
      { ...products, finish: finishOnceDeletionIsBlocked },
      Buffer.from(
        'name,website,owner email\nAster,aster.example,ada@example.com',
      ),
    );
    await deletion;

    expect(await server.sql('select from products')).toEqual([]);
  },
);
