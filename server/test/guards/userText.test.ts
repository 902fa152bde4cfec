import { createRecorder } from '@knotyard/dev/standIns/recorder';
import { startMailbox } from '@knotyard/dev/standIns/mailbox';
import MarkdownIt from 'markdown-it';
import { parse } from 'node-html-parser';
import { createSmtpMailer } from '../../services/mail/mailer';
import { seedFixture } from '../support/fixture';
import {
  createPayloadTexts,
  INJECTED_SELECTOR,
  PAYLOADS,
} from '../support/payloads';
import { browseAs } from '../support/website';
import {
  findRoute,
  isPage,
  isRead,
  PAGE_QUERY_PARAMETERS,
  routes,
} from './support/routes';
import { setUpServer } from './support/server';
import {
  createAuthorizedClients,
  sendValidRequests,
} from './support/validInput';

const server = setUpServer();

const findInjectedElements = html =>
  parse(html).querySelectorAll(INJECTED_SELECTOR).map(String);

const collapseWhitespace = text => text.replace(/\s+/g, ' ');

const getJsonStrings = json =>
  json && typeof json === 'object'
    ? Object.values(json).flatMap(getJsonStrings)
    : [String(json)];

const isHtml = ({ headers }) => headers['content-type'].includes('html');
const isJson = ({ headers }) => headers['content-type'].includes('json');

/** Requests each of `selectedRoutes` as its authorized user. */
const requestRoutes = async (
  fixture,
  selectedRoutes,
  getOverrides = _route => ({}),
) => {
  const getClient = await createAuthorizedClients(server, fixture);
  const responses = [];
  for (const route of selectedRoutes) {
    responses.push(
      ...(await sendValidRequests(
        server,
        fixture,
        getClient(route),
        [route],
        getOverrides(route),
      )),
    );
  }
  return responses;
};

const expectNoInjection = responses => {
  const injected = responses
    .filter(isHtml)
    .flatMap(({ route, text }) =>
      findInjectedElements(text).map(element => `${route}: ${element}`),
    );
  expect(injected).toEqual([]);
};

describe.each(Object.entries(PAYLOADS))(
  '%s stored in every text field',
  (_, payload) => {
    const { getText, texts } = createPayloadTexts(payload);
    let fixture;
    beforeEach(async () => {
      fixture = await seedFixture(server, getText);
    });

    it('is text in every page and API response', async () => {
      const responses = await requestRoutes(fixture, routes.filter(isRead));

      expectNoInjection(responses);
      const output = collapseWhitespace(
        [
          ...responses.filter(isHtml).map(({ text }) => parse(text).text),
          ...responses
            .filter(isJson)
            .flatMap(({ text }) => getJsonStrings(JSON.parse(text))),
        ].join(' '),
      );
      const alteredFields = [...texts].filter(
        ([, text]) => !output.includes(collapseWhitespace(text)),
      );
      expect(alteredFields).toEqual([]);
    });

    it('is text in mail that was sent over SMTP', async () => {
      const received = createRecorder();
      const mailbox = await startMailbox(received);
      const mailer = createSmtpMailer({
        ...server.context.settings,
        SMTP_URL: mailbox.smtpUrl,
      });

      await Promise.all(server.mail.sent.map(mailer.send)).finally(
        mailbox.close,
      );

      expect(new Set(received.sent.map(({ to }) => to))).toEqual(
        new Set([fixture.owner.email, fixture.operator.email]),
      );
      expect(
        received.sent.flatMap(({ html }) => findInjectedElements(html)),
      ).toEqual([]);
      expect(received.sent.map(({ subject }) => subject)).toContain(
        `${collapseWhitespace(getText('senderName'))} sent you a message`,
      );
    });

    it('is text in the stack report, even for a renderer that allows HTML and any link', () => {
      const renderer = new MarkdownIt({ html: true, linkify: true });
      renderer.validateLink = () => true;

      const html = renderer.render(fixture.stackReport.body);

      expect(findInjectedElements(html)).toEqual([]);
      expect(parse(html).text).toContain(
        collapseWhitespace(getText('toolName')),
      );
    });
  },
);

describe('reflected input', () => {
  const payload = Object.values(PAYLOADS).join('');
  const fillFields = (fieldNames, value) =>
    Object.fromEntries(fieldNames.map(name => [name, value]));
  let fixture;
  beforeEach(async () => {
    fixture = await seedFixture(server);
  });

  it('from the query string is text in every page', async () => {
    const responses = await requestRoutes(fixture, routes.filter(isPage), () =>
      fillFields(PAGE_QUERY_PARAMETERS, payload),
    );

    expectNoInjection(responses);
    expect(responses.some(({ text }) => text.includes('&lt;img'))).toBe(true);
  });

  it('is text when a rejected form is rendered again', async () => {
    const browser = await browseAs(server, fixture.owner);

    const page = await browser.submit('/threads/new', 'Start thread', {
      kind: payload,
      title: payload,
      body: payload,
    });

    expect(findInjectedElements(page.body)).toEqual([]);
    expect(page.formWith('Start thread').values).toMatchObject({
      title: payload,
      body: payload,
    });
  });

  it('cannot add a header through a redirect target', async () => {
    const [{ status, headers }] = await requestRoutes(
      fixture,
      [findRoute('POST /welcome')],
      () => ({
        next: '/me\r\nX-Injected: 1',
      }),
    );

    expect(status).toBe(303);
    expect(headers).not.toHaveProperty('x-injected');
  });

  it('is rejected by every URL field if its scheme is javascript', async () => {
    // eslint-disable-next-line no-script-url
    const scriptUrl = 'javascript://a.example/%0Aalert(1)';
    const isUrlField = name => name.endsWith('Url');
    const forms = routes.filter(({ fieldNames }) =>
      fieldNames.some(isUrlField),
    );

    const responses = await requestRoutes(fixture, forms, ({ fieldNames }) =>
      fillFields(fieldNames.filter(isUrlField), scriptUrl),
    );

    expect(new Set(responses.map(({ status }) => status))).toEqual(
      new Set([400]),
    );
  });
});
