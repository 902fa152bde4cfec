import { parse } from 'node-html-parser';
import sharp from 'sharp';
import request from 'supertest';
import { mailedCode } from './accounts';

const wordsOf = element => element?.text.replace(/\s+/g, ' ').trim();

const valueOf = control => {
  if (control.tagName === 'TEXTAREA') {
    return control.text;
  }
  const chosen =
    control.querySelector('[selected]') ?? control.querySelector('option');
  const isBox = control.getAttribute('type') === 'checkbox';
  return isBox
    ? (control.hasAttribute('checked') && 'on') || ''
    : ((chosen ?? control).getAttribute('value') ?? '');
};

const valuesIn = form =>
  Object.fromEntries(
    form
      .querySelectorAll('[name]:not([type=file])')
      .map(control => [control.getAttribute('name'), valueOf(control)]),
  );

/** A browser without a screen: it keeps cookies and follows our redirects. */
export const openBrowser = ({ url }) => {
  const agent = request.agent(url);

  const get = async path => arrive(await agent.get(path.split('#')[0]), path);

  const post = async (action, values) =>
    arrive(await agent.post(action).type('form').send(values), action);

  /** Sends the parts in document order, as a browser does; a Buffer is a file. */
  const postMultipart = async (form, values) => {
    const action = form.getAttribute('action');
    const controlNames = form
      .querySelectorAll('[name]')
      .map(control => control.getAttribute('name'));
    const pending = agent.post(action);
    for (const name of new Set([...controlNames, ...Object.keys(values)])) {
      if (Buffer.isBuffer(values[name])) {
        pending.attach(name, values[name], 'picture.png');
      } else if (values[name] !== undefined) {
        pending.field(name, values[name]);
      }
    }
    return arrive(await pending, action);
  };

  const arrive = ({ status, headers, text }, path) => {
    if (headers.location) {
      return get(headers.location);
    }
    const html = parse(text);
    const formWith = button => {
      const form = html
        .querySelectorAll('form')
        .find(each => wordsOf(each.querySelector('button')).startsWith(button));
      if (!form) {
        throw new Error(`No “${button}” at ${path}: ${wordsOf(html)}`);
      }
      return {
        action: form.getAttribute('action'),
        values: valuesIn(form),
        element: form,
      };
    };
    const faults = html
      .querySelectorAll('[aria-invalid]')
      .map(control => [
        control.getAttribute('name'),
        wordsOf(html.getElementById(control.getAttribute('aria-describedby'))),
      ]);
    return {
      status,
      headers,
      path,
      html,
      body: text,
      title: wordsOf(html.querySelector('h1')),
      text: wordsOf(html.querySelector('main')),
      signedInAs: wordsOf(html.querySelector('.who bdi')),
      notice: wordsOf(html.querySelector('[role=status]')),
      alert: wordsOf(html.querySelector('[role=alert]')),
      faults: Object.fromEntries(faults),
      formWith,
      /** Presses the first button that begins with these words. */
      submit: (button, typed = {}) => {
        const { action, values, element } = formWith(button);
        return element.hasAttribute('enctype')
          ? postMultipart(element, { ...values, ...typed })
          : post(action, { ...values, ...typed });
      },
    };
  };

  return {
    agent,
    get,
    post,
    submit: async (path, button, typed?) =>
      (await get(path)).submit(button, typed),
  };
};

export const handoffPath = async (server, member, path = '/me') =>
  (await member.api.createHandoff({ path })).url.replace(server.url, '');

/** Signed in by a hand-off, and so not confirmed. */
export const browseAs = async (server, member) => {
  const browser = openBrowser(server);
  await browser.get(await handoffPath(server, member));
  return browser;
};

/** From a page with an "Email me a code" button to wherever the code leads. */
export const passCodeStep = async (server, page, typed?) =>
  (await page.submit('Email me a code', typed)).submit('Continue', {
    code: mailedCode(server),
  });

/** Signed in by a mailed code, and so confirmed for ten minutes. */
export const browseConfirmedAs = async (server, { email }) => {
  const browser = openBrowser(server);
  await passCodeStep(server, await browser.get('/signin'), { email });
  return browser;
};

export const createPng = () =>
  sharp({ create: { width: 9, height: 9, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
