import { writeArticle } from '../support/community';
import { fileReport, operatorServerForEachTest } from '../support/operator';
import { addTools } from '../support/stacks';

const RTL_TEXT = 'נועה';

const server = operatorServerForEachTest();

const queryPage = async (path, selector) =>
  (await server.operatorBrowser.get(path)).html.querySelectorAll(selector);

// Without isolation, a number after right-to-left text is drawn before it.
const getIsolatedDetails = async path =>
  (await queryPage(path, '.row .muted bdi')).map(({ text }) => text);

let author;
beforeEach(async () => {
  author = await server.member('Noa');
  await author.api.updateProfile({ handle: 'noa', displayName: RTL_TEXT });
});

test('isolates a reported author’s name from the report’s age', async () => {
  const product = await server.product(author, 'Tidepool');
  await fileReport(server.operator, 'product', product);

  expect(await getIsolatedDetails('/operator')).toEqual([RTL_TEXT]);
});

test('isolates a tool’s category from its product count', async () => {
  await addTools(server, RTL_TEXT, ['Redis']);

  expect(await getIsolatedDetails('/operator/tools')).toEqual([RTL_TEXT]);
});

test('gives each block of an article its own direction, except code', async () => {
  const { id } = await writeArticle(server, author, {
    body: `## ${RTL_TEXT}\n\n- One\n\n> Two\n\n~~~\nrun();\n~~~`,
  });

  const blocks = await queryPage(`/articles/${id}`, 'article [dir=auto]');

  expect(blocks.map(({ tagName }) => tagName)).toEqual([
    'H2',
    'UL',
    'BLOCKQUOTE',
  ]);
});
